import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { createRequiredContext } from '../lib/required-context';
import { useServices, type Services } from '../services';
import { createDeviceData, type DeviceData } from './cache/device-data';
import { createConnection, type Connection } from './connection';
import {
  createSessionStore,
  type SessionActions,
  type SessionState,
  type SessionStore,
} from './session-store';

/** What lives as long as the app, whoever is signed in. */
interface AppScope {
  session: SessionStore;
  connection: Connection;
  deviceData: DeviceData;
}

const [AppScopeContext, useAppScope] = createRequiredContext<AppScope>('Session');
export { useAppScope };

function createAppScope({ platform, api, auth }: Services): AppScope {
  const deviceData = createDeviceData(platform.storage, platform.locks);
  return {
    deviceData,
    session: createSessionStore(auth, api, deviceData),
    connection: createConnection(
      () => api.checkHealth(),
      listener => platform.onNetworkChange(listener)
    ),
  };
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [scope] = useState(() => createAppScope(services));
  useEffect(() => scope.session.watch(), [scope]);
  useEffect(() => scope.connection.watch(), [scope]);
  return <AppScopeContext value={scope}>{children}</AppScopeContext>;
}

export function useSession(): SessionState & SessionActions {
  const { state, actions } = useAppScope().session;
  const current = useSyncExternalStore(state.subscribe, state.get);
  return useMemo(() => ({ ...current, ...actions }), [current, actions]);
}

/** False while the server is out of reach, whether the device or the server is at fault. */
export function useIsOnline(): boolean {
  const { isOnline } = useAppScope().connection;
  return useSyncExternalStore(isOnline.subscribe, isOnline.get);
}
