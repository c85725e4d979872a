import type { KeyPress, Unsubscribe } from '@aforesaid/mobile';

function focusOf(target: EventTarget | null): KeyPress['focus'] {
  if (!(target instanceof Element)) return 'page';
  if (target.matches('input, textarea')) return 'text-field';
  return target.matches('a[href], button, [tabindex="0"]') ? 'control' : 'page';
}

function isShortcut(event: KeyboardEvent): boolean {
  if (event.ctrlKey || event.altKey || event.metaKey || event.isComposing) return false;
  return document.querySelector('[aria-modal="true"]') === null;
}

export function onKeyPress(listener: (press: KeyPress) => boolean): Unsubscribe {
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (isShortcut(event) && listener({ key: event.key, focus: focusOf(event.target) })) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  // Captured, because react-native-web's text fields keep their key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}
