import type { InitialState } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useSession } from '../api/session-provider';
import { UserProvider } from '../api/user-provider';
import { ImportProvider } from '../features/import/import-provider';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { useServices } from '../services';
import { AppNavigation } from './app-navigation';

const HOME: InitialState = { routes: [{ name: 'SearchTab' }] };

/** Shows Sign-in or the app, and returns someone whose session expired to where they were. */
export function SessionGate(): ReactElement | null {
  const session = useSession();
  const { desktop, files } = useServices().platform;
  const lastVisit = useRef<{ userId: string; state: InitialState } | null>(null);
  const hasLeft = session.status === 'signed-out' && !session.expiredUser;

  useEffect(() => {
    if (!hasLeft || !lastVisit.current) return;
    lastVisit.current.state = HOME;
    desktop?.resetAddress();
  }, [hasLeft, desktop]);

  useEffect(() => {
    if (session.status === 'signed-out') void files.removeSharedFiles?.();
  }, [session.status, files]);

  if (session.status === 'restoring') return null;
  if (session.status === 'signed-out') return <SignInScreen />;

  const { user } = session;
  const visit = lastVisit.current;
  // With no earlier visit, a browser's address decides.
  const initialState = visit ? (visit.userId === user.id ? visit.state : HOME) : undefined;
  return (
    <UserProvider key={user.id} user={user}>
      <ImportProvider>
        <AppNavigation
          initialState={initialState}
          onState={state => (lastVisit.current = { userId: user.id, state })}
        />
      </ImportProvider>
    </UserProvider>
  );
}
