import { UnreachableError } from '@aforesaid/contract';
import { useEffect, useRef, useState } from 'react';
import { describeError } from '../../lib/describe-error';
import { useToast } from '../../ui';

export interface Attempt {
  run(): void;
  isPending: boolean;
}

/** Runs one request at a time. A network error gets a toast whose Retry sends the form as it is then. */
export function useAttempt(
  request: () => Promise<void>,
  onRefused: (message: string) => void
): Attempt {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  /** Null once the form has closed. */
  const latestRun = useRef<(() => Promise<void>) | null>(null);

  async function run(): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    showToast(null);
    try {
      await request();
    } catch (error) {
      if (!(error instanceof UnreachableError)) onRefused(describeError(error));
      else if (latestRun.current) {
        const action = { label: 'Retry', onPress: () => latestRun.current?.() };
        showToast({ message: error.message, action });
      }
    } finally {
      setIsPending(false);
    }
  }

  useEffect(() => {
    latestRun.current = run;
    return () => {
      latestRun.current = null;
    };
  });
  useEffect(() => () => showToast(null), [showToast]);

  return { run, isPending };
}
