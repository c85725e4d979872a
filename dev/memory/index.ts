export { createMemoryApi } from './memory-api';
export { createOpenAuth } from './open-auth';
