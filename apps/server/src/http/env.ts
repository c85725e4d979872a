import type { HttpBindings } from '@hono/node-server';
import type { Services } from '../services';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    services: Services;
    /** Set on user routes and key routes. */
    userId: string;
    /** Set on key routes. */
    apiKey: { id: string; label: string };
  };
}
