import {
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { createRequiredContext } from '../lib/required-context';
import { ToastPill, type Toast } from './toast-pill';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 12_000;

interface ToastState {
  toast: Toast | null;
  outlets: string[];
  setOutlets: Dispatch<SetStateAction<string[]>>;
}

const [ShowContext, useToast] = createRequiredContext<(toast: Toast | null) => void>('Toasts');
const [StateContext, useToastState] = createRequiredContext<ToastState>('Toasts');

/** Returns a function that shows a toast in place of the current one, or none for null. */
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);
  const state = useMemo(() => ({ toast, outlets, setOutlets }), [toast, outlets]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={setToast}>
      <StateContext value={state}>
        {children}
        <ToastOutlet />
      </StateContext>
    </ShowContext>
  );
}

/** A modal covers the whole app, so each has an outlet, and the newest one draws the toast. */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const showToast = useToast();
  const { toast, outlets, setOutlets } = useToastState();

  useEffect(() => {
    setOutlets(ids => [...ids, id]);
    return () => setOutlets(ids => ids.filter(other => other !== id));
  }, [id, setOutlets]);

  if (!toast || outlets.at(-1) !== id) return null;
  return <ToastPill toast={toast} onDismiss={() => showToast(null)} />;
}
