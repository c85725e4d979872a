const LONGEST_TURN_MS = 16;

/** Awaited between steps of long work: lets the interface run, and rejects once cancelled. */
export type Pace = () => Promise<void>;

interface Port {
  onmessage: (() => void) | null;
  postMessage(message: null): void;
  close(): void;
}

const { MessageChannel } = globalThis as unknown as {
  MessageChannel?: new () => { port1: Port; port2: Port };
};

/** Browsers slow the timers of a hidden tab to one a second, but not its messages. */
function nextTurn(): Promise<void> {
  if (!MessageChannel) return new Promise(resolve => setTimeout(resolve, 0));
  const { port1, port2 } = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function createPace(signal?: AbortSignal): Pace {
  let turnStart = Date.now();
  return async () => {
    if (Date.now() - turnStart >= LONGEST_TURN_MS) {
      await nextTurn();
      turnStart = Date.now();
    }
    if (signal?.aborted) {
      throw Object.assign(new Error('The import was cancelled.'), { name: 'AbortError' });
    }
  };
}

export async function* paced<T>(items: AsyncIterable<T>, pace: Pace): AsyncGenerator<T> {
  for await (const item of items) {
    await pace();
    yield item;
  }
}
