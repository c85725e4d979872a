import type { ArchiveApi, AuthApi, User } from '@aforesaid/contract';
import type { Unsubscribe } from '../platform/platform';
import type { DeviceData } from './cache/device-data';
import { createObservable, type Observable } from './observable';

export type SessionState =
  | { status: 'restoring' }
  | {
      status: 'signed-out';
      /** Whose session ended without their asking here. Null after a sign-out or at launch. */
      expiredUser: User | null;
    }
  | { status: 'signed-in'; user: User };

export interface SessionActions {
  verify(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface SessionStore {
  state: Observable<SessionState>;
  actions: SessionActions;
  /** Restores the last session, and follows changes made from outside. */
  watch(): Unsubscribe;
}

/** Who is signed in. The device only ever holds that user's data. */
export function createSessionStore(
  auth: AuthApi,
  api: Pick<ArchiveApi, 'deleteAccount'>,
  deviceData: DeviceData
): SessionStore {
  const [state, setState] = createObservable<SessionState>({ status: 'restoring' });

  function enter(user: User): void {
    void deviceData.keepOnly(user.id);
    setState({ status: 'signed-in', user });
  }

  // An expired session erases the cache too: the account may have been deleted elsewhere.
  function leave(expiredUser: User | null): void {
    void deviceData.keepOnly(null);
    setState({ status: 'signed-out', expiredUser });
  }

  function follow(user: User | null): void {
    const before = state.get();
    if (user) enter(user);
    else leave(before.status === 'signed-in' ? before.user : null);
  }

  async function signOut(): Promise<void> {
    try {
      await Promise.all([deviceData.keepOnly(null), auth.signOut()]);
    } finally {
      leave(null);
    }
  }

  return {
    state,
    actions: {
      verify: async (email, code) => enter(await auth.verifyCode(email, code)),
      signOut,
      async deleteAccount() {
        await api.deleteAccount();
        await signOut();
      },
    },
    watch() {
      auth.restoreUser().then(follow, () => leave(null));
      return auth.onUserChange(follow);
    },
  };
}
