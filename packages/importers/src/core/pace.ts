const LONGEST_TURN_MS = 16;
/** For loops whose steps take microseconds, where awaiting each would cost more than the step. */
const ITEMS_PER_SLICE = 200;

/** Awaited between steps of long work: lets the interface run, and rejects once cancelled. */
export type Pace = () => Promise<void>;

interface Port {
  onmessage: (() => void) | null;
  postMessage(message: null): void;
}

const { MessageChannel } = globalThis as unknown as {
  MessageChannel?: new () => { port1: Port; port2: Port };
};

/** Shared, because a new channel's first message takes most of a millisecond in Chromium. */
let channel = MessageChannel && new MessageChannel();
let pendingTask: Promise<void> | undefined;

/** Browsers slow the timers of a hidden tab to one a second, but not its messages. */
function waitForNextTask(): Promise<void> {
  if (!channel) return new Promise(resolve => setTimeout(resolve, 0));
  if (pendingTask) return pendingTask;
  const { port1: receiver, port2: sender } = channel;
  // Node runs no other task between two messages to one port, so the direction alternates.
  channel = { port1: sender, port2: receiver };
  pendingTask = new Promise(resolve => {
    receiver.onmessage = () => {
      // A port with a listener would keep a Node process alive.
      receiver.onmessage = null;
      pendingTask = undefined;
      resolve();
    };
    sender.postMessage(null);
  });
  return pendingTask;
}

export function createPace(signal?: AbortSignal): Pace {
  let turnStart = Date.now();
  return async () => {
    if (Date.now() - turnStart >= LONGEST_TURN_MS) {
      await waitForNextTask();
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

/** Calls `visit` on each of `items`, and awaits `pace` before every ITEMS_PER_SLICE of them. */
export async function forEachPaced<T>(
  items: T[],
  pace: Pace,
  visit: (item: T) => void
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    await pace();
    items.slice(start, start + ITEMS_PER_SLICE).forEach(visit);
  }
}
