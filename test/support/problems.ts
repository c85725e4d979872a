import type { BrowserContext } from 'playwright-core';

const FAILED_REQUEST = 'Failed to load resource';

/** Collects what goes wrong in pages: errors, policy violations and calls to other origins. */
export function createProblemLog() {
  let problems: { text: string; url?: string }[] = [];
  let expectedFailures: RegExp[] = [];

  const isExpected = ({ text, url = '' }: (typeof problems)[number]) =>
    text.startsWith(FAILED_REQUEST) && expectedFailures.some(pattern => pattern.test(url));

  return {
    async watch(context: BrowserContext, origin: string) {
      context.on('console', message => {
        if (message.type() !== 'error') return;
        problems.push({ text: message.text(), url: message.location().url });
      });
      context.on('weberror', thrown => {
        problems.push({ text: `Uncaught ${thrown.error().stack || thrown.error().message}` });
      });
      context.on('request', request => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== origin) {
          problems.push({ text: 'Request to another origin', url: url.href });
        }
      });
      // A violation that the page catches, such as a try at `eval`, leaves no line in the console.
      await context.addInitScript(() =>
        document.addEventListener('securitypolicyviolation', event =>
          console.error(`Policy violation: ${event.violatedDirective} by ${event.blockedURI}`)
        )
      );
    },

    /** Allows the line that the browser itself logs when a request to such an address fails. */
    expectFailedRequests(url: RegExp) {
      expectedFailures.push(url);
    },

    /** Throws if anything went wrong since the last check, and starts afresh. */
    check() {
      const unexpected = problems.filter(problem => !isExpected(problem));
      problems = [];
      expectedFailures = [];
      if (unexpected.length === 0) return;
      const lines = unexpected.map(({ text, url }) => (url ? `${text} (${url})` : text));
      throw new Error(`The browser reported:\n${lines.join('\n')}`);
    },
  };
}
