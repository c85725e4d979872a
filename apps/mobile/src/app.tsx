import { useMemo, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './api/session-provider';
import { CrashBoundary } from './navigation/crash-boundary';
import { SessionGate } from './navigation/session-gate';
import { ServicesContext, type Services } from './services';
import { SchemeContext, ToastProvider } from './ui';

export function App({ platform, api, auth }: Services): ReactElement {
  const services = useMemo(() => ({ platform, api, auth }), [platform, api, auth]);
  const isDark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <SchemeContext value={isDark ? 'dark' : 'light'}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider>
          <CrashBoundary>
            <ToastProvider>
              <SessionProvider>
                <SessionGate />
              </SessionProvider>
            </ToastProvider>
          </CrashBoundary>
        </SafeAreaProvider>
      </SchemeContext>
    </ServicesContext>
  );
}
