import { useEffect } from 'react';
import { describeError } from '../lib/describe-error';
import { createLazyComponent, type FallbackProps } from './lazy-part';
import type { SheetProps } from './sheet-panel';
import { useToast } from './toast';

/** If the sheet's code can't be fetched, this reports it in a toast and closes the sheet. */
function SheetFallback({ props: { onClose }, error }: FallbackProps<SheetProps>): null {
  const showToast = useToast();
  useEffect(() => {
    if (!error) return;
    showToast({ message: describeError(error) });
    onClose();
  }, [error, onClose, showToast]);
  return null;
}

/**
 * A panel that rises from the bottom and drags shut. It is open for as long as it is rendered.
 * Its gesture and animation libraries are too large to belong in the first screen's download.
 */
export const Sheet = createLazyComponent(
  async () => (await import('./sheet-panel')).SheetPanel,
  SheetFallback
);
