import { browserPlatform, renderApp } from '@aforesaid/web';
import '@aforesaid/web/page.css';
import { createMemoryApi, createOpenAuth } from '../memory';
import { sampleArchive } from '../sample-archive';
import { uploadImports } from '../upload-imports';

const auth = createOpenAuth();
const api = createMemoryApi(auth);
await uploadImports(api, sampleArchive(new Date()));

renderApp({ platform: browserPlatform, api, auth });
