import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking, RefreshControl } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { KeyValueStore, Platform, ServerAddress } from '../platform';
import { files } from './files';
import { createProcessLocks } from './process-locks';
import { removeLeftovers } from './temporary-folders';

const SERVER_KEY = 'server-address';

function openStorage(): KeyValueStore {
  const database = createAsyncStorage('aforesaid');
  return {
    get: key => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: keys => database.removeMany(keys),
    keys: () => database.getAllKeys(),
  };
}

async function loadServerAddress(storage: KeyValueStore): Promise<ServerAddress> {
  let current = (await storage.get(SERVER_KEY)) ?? '';
  return {
    get: () => current,
    async set(address) {
      await storage.set(SERVER_KEY, address);
      current = address;
    },
  };
}

export async function startNativePlatform(): Promise<Platform> {
  // Left alone, NetInfo keeps asking a Google server whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  void removeLeftovers();

  const storage = openStorage();
  return {
    storage,
    locks: createProcessLocks(),
    server: await loadServerAddress(storage),
    files,
    copyText: async text => Clipboard.setString(text),
    hapticTap: () => trigger('impactLight'),
    openLink: url => Linking.openURL(url),
    // Null means "not known yet", which is no reason to show the offline banner.
    onNetworkChange: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    RefreshControl,
  };
}
