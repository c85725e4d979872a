import type { DropTargetProps } from '@aforesaid/mobile';
import { useEffect, type DragEvent, type ReactNode } from 'react';
import { toPickedFile } from './files';

const carriesFiles = (transfer: DataTransfer): boolean => transfer.types.includes('Files');

/** A file that misses its target would otherwise be opened in place of the app. */
function useRefuseStrayDrops(): void {
  useEffect(() => {
    const refuse = (event: globalThis.DragEvent): void => {
      const transfer = event.dataTransfer;
      if (event.defaultPrevented || !transfer || !carriesFiles(transfer)) return;
      event.preventDefault();
      transfer.dropEffect = 'none';
    };
    window.addEventListener('dragover', refuse);
    return () => window.removeEventListener('dragover', refuse);
  }, []);
}

export function DropTarget({ disabled, onHover, onDrop, children }: DropTargetProps): ReactNode {
  useRefuseStrayDrops();

  const handleDragOver = (event: DragEvent): void => {
    if (disabled || !carriesFiles(event.dataTransfer)) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = 'copy';
    onHover(true);
  };

  const handleDragLeave = ({ currentTarget, relatedTarget }: DragEvent): void => {
    const isStillInside = relatedTarget instanceof Node && currentTarget.contains(relatedTarget);
    if (!isStillInside) onHover(false);
  };

  const handleDrop = (event: DragEvent): void => {
    event.preventDefault();
    onHover(false);
    const file = event.dataTransfer.files[0];
    if (file && !disabled) void toPickedFile(file).then(onDrop);
  };

  return (
    <div
      style={{ display: 'contents' }}
      onDragEnter={handleDragOver}
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}
    >
      {children}
    </div>
  );
}
