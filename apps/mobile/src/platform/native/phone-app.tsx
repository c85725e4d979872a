import { Suspense, use, type ReactNode } from 'react';
import { createHttpServices } from '../../api/http-services';
import { App } from '../../app';
import type { Services } from '../../services';
import { keychainTokens } from './keychain-tokens';
import { startNativePlatform } from './native-platform';

async function startServices(): Promise<Services> {
  const platform = await startNativePlatform();
  const { server, storage, locks } = platform;
  return {
    platform,
    ...createHttpServices({ server, storage, locks, refreshTokens: keychainTokens }),
  };
}

const services = startServices();

function StartedApp(): ReactNode {
  return <App {...use(services)} />;
}

export function PhoneApp(): ReactNode {
  return (
    <Suspense>
      <StartedApp />
    </Suspense>
  );
}
