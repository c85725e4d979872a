import { lazySheet } from './lazy-part';

/**
 * A panel that rises from the bottom and drags shut. It is open for as long as it is rendered.
 * Its gesture and animation libraries are too large to belong in the first screen's download.
 */
export const Sheet = lazySheet(async () => (await import('./sheet-panel')).SheetPanel);
