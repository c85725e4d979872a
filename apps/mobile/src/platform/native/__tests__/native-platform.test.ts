import { expect, it, vi } from 'vitest';
import { startNativePlatform } from '../native-platform';

const device = vi.hoisted(() => ({
  stored: new Map<string, string>(),
  netInfo: { configure: vi.fn(), addEventListener: vi.fn() },
  openURL: vi.fn(),
  removeLeftovers: vi.fn(),
}));

vi.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async (key: string) => device.stored.get(key) ?? null,
    setItem: async (key: string, value: string) => void device.stored.set(key, value),
    removeMany: async (keys: string[]) => keys.forEach(key => device.stored.delete(key)),
    getAllKeys: async () => [...device.stored.keys()],
  }),
}));
vi.mock('@react-native-clipboard/clipboard', () => ({ default: {} }));
vi.mock('@react-native-community/netinfo', () => ({ default: device.netInfo }));
vi.mock('react-native', () => ({ Linking: { openURL: device.openURL }, RefreshControl: {} }));
vi.mock('react-native-haptic-feedback', () => ({}));
vi.mock('../files', () => ({ files: {} }));
vi.mock('../temporary-folders', () => ({ removeLeftovers: device.removeLeftovers }));

it('has no server at first, and remembers one across launches', async () => {
  const { server, storage } = await startNativePlatform();
  expect(server.get()).toBe('');

  await server.set!('https://chats.example.com');
  expect(server.get()).toBe('https://chats.example.com');
  expect((await startNativePlatform()).server.get()).toBe('https://chats.example.com');

  await storage.remove(await storage.keys());
  expect((await startNativePlatform()).server.get()).toBe('');
});

it('counts an unknown network as connected, and never probes an outside server', async () => {
  const heard: boolean[] = [];
  (await startNativePlatform()).onNetworkChange(isConnected => heard.push(isConnected));

  const [report] = device.netInfo.addEventListener.mock.lastCall!;
  for (const isConnected of [null, false, true]) report({ isConnected });
  expect(heard).toEqual([true, false, true]);
  expect(device.netInfo.configure.mock.lastCall![0].reachabilityShouldRun()).toBe(false);
});

it("clears the last run's temporary files at launch", async () => {
  device.removeLeftovers.mockClear();
  await startNativePlatform();
  expect(device.removeLeftovers).toHaveBeenCalledOnce();
});

it('rejects a link that no app opens', async () => {
  device.openURL.mockRejectedValue(new Error('Could not open URL'));
  const { openLink } = await startNativePlatform();
  await expect(openLink('mailto:a@example.com')).rejects.toThrow('Could not open URL');
});
