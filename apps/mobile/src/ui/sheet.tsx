import { lazy, Suspense, type ReactElement } from 'react';
import type { SheetProps } from './sheet-panel';

// The gesture and animation libraries would add half again to the first screen's download.
const SheetPanel = lazy(async () => ({ default: (await import('./sheet-panel')).SheetPanel }));

/** A panel that rises from the bottom and drags shut. It is open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Suspense>
      <SheetPanel {...props} />
    </Suspense>
  );
}
