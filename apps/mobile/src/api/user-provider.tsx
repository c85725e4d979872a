import type { User } from '@aforesaid/contract';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createRequiredContext } from '../lib/required-context';
import { useServices } from '../services';
import { createCachedArchive, type CachedArchive } from './cache/cached-archive';
import type { UserStorage } from './cache/device-data';
import { createOfflineCache } from './cache/offline-cache';
import { createQueryClient } from './query-client';
import { useAppScope } from './session-provider';

/** What lives as long as one user is signed in. */
interface UserScope {
  user: User;
  /** Erased when the user leaves. */
  storage: UserStorage;
  archive: CachedArchive;
}

interface UserProviderProps {
  user: User;
  children: ReactNode;
}

const [UserScopeContext, useUserScope] = createRequiredContext<UserScope>('User');
export { useUserScope };

export function useUser(): User {
  return useUserScope().user;
}

/** Starts afresh for each user, so that nothing in memory passes from one account to the next. */
export function UserProvider(props: UserProviderProps): ReactNode {
  return <OneUser key={props.user.id} {...props} />;
}

function OneUser({ user, children }: UserProviderProps): ReactNode {
  const { api } = useServices();
  const { connection, deviceData } = useAppScope();
  const [queryClient] = useState(() => createQueryClient(connection));

  const scope = useMemo(() => {
    const storage = deviceData.of(user.id);
    const archive = createCachedArchive(api, createOfflineCache(storage), connection);
    return { user, storage, archive };
  }, [user, api, connection, deviceData]);

  useEffect(() => {
    const { isOnline } = connection;
    if (!isOnline.get()) connection.check();
    return isOnline.subscribe(() => {
      if (isOnline.get()) void queryClient.invalidateQueries();
    });
  }, [connection, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  return (
    <UserScopeContext value={scope}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserScopeContext>
  );
}
