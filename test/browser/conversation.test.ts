import fc from 'fast-check';
import { readFile } from 'node:fs/promises';
import type { Route } from 'playwright-core';
import { describe } from 'vitest';
import {
  hostileMarkdown,
  KNOWN_HOSTILE,
} from '../../apps/mobile/src/features/conversation/messages/__tests__/hostile-markdown';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import {
  buildAnswer,
  buildMessages,
  buildPrompt,
  getCurrentMatch,
  getMessageList,
  isInView,
  openConversation,
  openResults,
  readStyle,
} from './conversation-page';
import { clickCopyButton, clickDialogButton, getButton, getOfflineBanner } from './support';

const CONVERSATION_ROUTE = /(?<!\/app)\/conversations\//;
const SERVER_ERROR = { status: 500, json: { error: { code: 'internal', message: 'It broke.' } } };
const CODE = 'def greet():\n    return "otter"  # <b>';
const CODE_BLOCK = `\`\`\`python\n${CODE}\n\`\`\``;
const DIALOGUE = [buildPrompt('Where do otters sleep?'), buildAnswer('In a **holt**.')];
const FORMATTED_ANSWER = buildAnswer(
  [
    '## Habitat',
    '1. Rivers\n2. Coasts',
    '> An otter is [shy](https://otters.test).',
    '| Species | Weight |\n|-|-|\n| Giant | 30 kg |',
    CODE_BLOCK,
    '$$E = mc^2$$',
  ].join('\n\n')
);

describe('content', () => {
  test('shows the title, source, model and date', async ({ product }) => {
    const page = await openConversation(product, DIALOGUE);
    const summary = page.getByRole('heading', { name: 'Field notes' }).locator('..');
    expect(await summary.innerText()).toMatch(
      /Claude\s+claude-opus-4\s+· Mar 12, 2025 · 2 messages/
    );
  });

  test('pressing a truncated title shows all of it', async ({ product }) => {
    const title = 'How otters keep warm in Scottish sea lochs through the winter months';
    const page = await openConversation(product, DIALOGUE, { title, size: 'small' });
    const heading = page.getByRole('heading', { name: title });
    const isTruncated = () =>
      heading.evaluate(
        node => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight
      );
    expect(await isTruncated()).toBe(true);
    await heading.tap();
    await expect.poll(isTruncated).toBe(false);
  });

  test('shows messages in order, with prompts to the right of answers', async ({ product }) => {
    const page = await openConversation(product, DIALOGUE);
    const answer = page.getByRole('article', { name: 'Assistant' });
    await expect.poll(() => isInView(answer)).toBe(true);
    const promptBox = (await page.getByRole('article', { name: 'You' }).boundingBox())!;
    const answerBox = (await answer.boundingBox())!;
    expect(promptBox.y).toBeLessThan(answerBox.y);
    expect(promptBox.x).toBeGreaterThan(answerBox.x);
  });

  test('renders Markdown headings, lists, quotes and tables', async ({ product }) => {
    const list = getMessageList(await openConversation(product, [FORMATTED_ANSWER]));
    expect(await list.getByRole('heading').allTextContents()).toEqual(['Habitat']);
    expect(await list.getByRole('listitem').allTextContents()).toEqual(['1.Rivers', '2.Coasts']);
    expect(await list.getByText('An otter is').innerText()).toBe('An otter is shy.');
    expect(await list.getByRole('cell').allTextContents()).toEqual(['Giant', '30 kg']);
  });

  test('renders code in colour and in the monospace font', async ({ product }) => {
    const list = getMessageList(await openConversation(product, [buildAnswer(CODE_BLOCK)]));
    const keyword = list.getByText('def', { exact: true });
    expect(await readStyle(keyword, 'color')).toBe('rgb(215, 58, 73)');
    expect(await readStyle(keyword, 'font-family')).toContain('JetBrains Mono');
  });

  test('typesets maths and leaves prices as text', async ({ product }) => {
    const content = 'From $5 to $10, where $x^2$ grows:\n\n\\[\\frac{a}{b}\\]';
    const list = getMessageList(await openConversation(product, [buildAnswer(content)]));
    for (const name of ['x^2', '\\frac{a}{b}']) {
      const glyphs = list.getByRole('img', { name }).locator('path');
      await expect.poll(() => glyphs.count()).toBe(2);
    }
    expect(await list.innerText()).toContain('From $5 to $10');
  });

  test('lays out right-to-left text from the right', async ({ product }) => {
    const content = 'Python هي لغة سهلة\n\nAn English paragraph.';
    const list = getMessageList(await openConversation(product, [buildAnswer(content)]));
    expect(await readStyle(list.getByText('هي لغة'), 'direction')).toBe('rtl');
    expect(await readStyle(list.getByText('An English'), 'direction')).toBe('ltr');
  });

  test('a wide right-to-left table starts at its first column', async ({ product }) => {
    const content = `|ראשון${'|עמודה נוספת'.repeat(9)}|\n${'|-'.repeat(10)}|`;
    const list = getMessageList(await openConversation(product, [buildAnswer(content)]));
    await expect.poll(() => isInView(list.getByText('ראשון'))).toBe(true);
  });

  test('text is selectable', async ({ product }) => {
    const page = await openConversation(product, DIALOGUE, { size: 'wide' });
    await getMessageList(page).getByText('holt', { exact: true }).dblclick();
    expect(await page.evaluate(() => String(getSelection()))).toBe('holt');
  });

  test('reasoning, tools and attachments are folded until pressed', async ({ product }) => {
    const page = await openConversation(product, [
      { role: 'user', kind: 'attachment', content: 'notes.txt\nAttached text' },
      { role: 'assistant', kind: 'reasoning', content: 'Reasoning text' },
      { role: 'tool', content: 'Output' },
      buildAnswer('Done.'),
    ]);
    const readMessages = () => page.getByRole('article').allInnerTexts();
    expect(await readMessages()).toEqual(['Done.']);
    for (const name of ['Attachment · notes.txt', 'Reasoning', 'Tool · Output']) {
      await getButton(page, name).click();
    }
    await expect
      .poll(async () => (await readMessages()).sort())
      .toEqual(['Done.', 'Output', 'Reasoning text', 'notes.txt\nAttached text']);
  });

  test('"Show more" expands a long prompt', async ({ product }) => {
    const page = await openConversation(product, [buildPrompt(`${'word '.repeat(200)}ending`)]);
    expect(await getMessageList(page).innerText()).not.toContain('ending');
    await getButton(page, 'Show more').click();
    await expect.poll(() => getMessageList(page).innerText()).toContain('ending');
  });

  test.for(['light', 'dark'] as const)('passes axe in the %s theme', async (theme, { product }) => {
    const messages = [
      buildPrompt('Is an `otter` shy? https://otters.test'),
      { role: 'tool', content: 'Searched' } as const,
      FORMATTED_ANSWER,
    ];
    const page = await openConversation(product, messages, { theme, query: 'otter' });
    await getMessageList(page).getByText('def', { exact: true }).waitFor();
    await page.getByRole('img', { name: 'E = mc^2' }).waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

describe('untrusted content', () => {
  test('raw HTML is shown as text', async ({ product }) => {
    const html = '<script>document.title = "changed"</script> <img src="x"> <b>bold</b>';
    const page = await openConversation(product, [buildPrompt(html), buildAnswer(html)]);
    await expect.poll(() => page.getByRole('article').allInnerTexts()).toEqual([html, html]);
  });

  test('only http, https and mailto addresses become links', async ({ product }) => {
    const allowed = ['http://a.test/', 'https://a.test/', 'mailto:a@a.test'];
    const refused = ['javascript:alert(1)', 'data:text/html,a', 'file:///a', 'tel:1', '/app'];
    const content = [...allowed, ...refused].map(address => `[link](${address})`).join(' ');
    const list = getMessageList(await openConversation(product, [buildAnswer(content)]));
    const addresses = await list
      .getByRole('link')
      .evaluateAll(links => links.map(link => link.getAttribute('href')));
    expect(addresses).toEqual(allowed);
  });

  test('a link opens in a new tab', async ({ product }) => {
    const address = `${product.server.url}/app/favicon.svg`;
    const page = await openConversation(product, [buildAnswer(`[logo](${address})`)]);
    const newTab = page.context().waitForEvent('page');
    await page.getByRole('link', { name: 'logo' }).click();
    await (await newTab).waitForURL(address);
    expect(page.url()).toContain('/app/conversations/');
  });

  test('an image is named and never requested', async ({ product }) => {
    const content = `![An otter](https://otters.test/a.png) ![](${product.server.url}/a.png)`;
    const { page } = await openResults(product, [buildAnswer(content)]);
    const requestedUrls: string[] = [];
    page.on('request', request => requestedUrls.push(request.url()));
    await page.getByTestId('result').click();
    await expect.poll(() => isInView(page.getByText('[Image: An otter]'))).toBe(true);
    expect(requestedUrls.filter(url => url.endsWith('/a.png'))).toEqual([]);
  });

  test('fuzzed Markdown renders to the last message without an error', async ({ product }) => {
    const contents = [...fc.sample(hostileMarkdown, { seed: 7, numRuns: 60 }), ...KNOWN_HOSTILE];
    const messages = contents.map(content => buildAnswer(`Case\n\n${content.slice(0, 2500)}`));
    const page = await openConversation(product, [...messages, buildPrompt('Last message')]);
    await page.setViewportSize({ width: 800, height: 3000 });
    const list = getMessageList(page);
    while (!(await list.getByText('Last message').isVisible())) {
      await list.evaluate(async element => {
        element.scrollBy(0, element.clientHeight);
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
    }
    expect(await list.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
  });
});

describe('matches', () => {
  test.for(['phone', 'wide'] as const)(
    'message 900 of 1,000 opens in view and highlighted on a %s screen',
    async (size, { product }) => {
      const messages = buildMessages(1000).with(899, buildAnswer('Message 900 names the otter.'));
      const page = await openConversation(product, messages, { query: 'otter', size });
      await page.getByText('1 of 1').waitFor();
      await expect.poll(() => isInView(getCurrentMatch(page))).toBe(true);
      expect(await page.getByTestId('matched-message').innerText()).toContain('Message 900');
    }
  );

  test('previous and next step through the matches and wrap around', async ({ product }) => {
    const messages = buildMessages(300)
      .with(11, buildAnswer('otter1 then otter2'))
      .with(281, buildAnswer(`${'Filler. '.repeat(50)} otter3`));
    const page = await openConversation(product, messages, { query: 'otter' });
    await page.getByText('1 of 3').waitFor();
    const steps = [
      ['Next match', 2],
      ['Next match', 3],
      ['Next match', 1],
      ['Previous match', 3],
    ] as const;
    for (const [buttonName, position] of steps) {
      await getButton(page, buttonName).click();
      await page.getByText(`${position} of 3`).waitFor();
      const match = getCurrentMatch(page).filter({ hasText: `otter${position}` });
      await expect.poll(() => isInView(match)).toBe(true);
    }
  });

  const paragraphs = 'A paragraph of filler text.\n\n'.repeat(300);
  const codeLines = 'print(1)\n'.repeat(200);
  test.for([
    ['inside a fold', { role: 'assistant', kind: 'reasoning', content: `${paragraphs}otter` }],
    ['far down a long answer', buildAnswer(`${paragraphs}otter\n\n${paragraphs}`)],
    ['in the hidden part of a prompt', buildPrompt(`${'word '.repeat(700)}otter`)],
    ['at the end of a long code line', buildAnswer(`~~~\n${codeLines}${'x = '.repeat(30)}otter`)],
    ["in a code block's language", buildAnswer(`${paragraphs}~~~otter\nx = 1\n~~~`)],
  ] as const)('a match %s opens in view', async ([, message], { product }) => {
    const messages = buildMessages(40).with(21, message);
    const page = await openConversation(product, messages, { query: 'otter', size: 'small' });
    await expect.poll(() => isInView(getCurrentMatch(page))).toBe(true);
  });

  test('next returns to the only match after the user has scrolled away', async ({ product }) => {
    const messages = buildMessages(60).with(31, buildAnswer('otter'));
    const page = await openConversation(product, messages, { query: 'otter', size: 'wide' });
    await expect.poll(() => isInView(getCurrentMatch(page))).toBe(true);
    await getMessageList(page).hover();
    await page.mouse.wheel(0, -1500);
    await expect.poll(() => isInView(getCurrentMatch(page))).toBe(false);
    await getButton(page, 'Next match').click();
    await expect.poll(() => isInView(getCurrentMatch(page))).toBe(true);
  });
});

describe('actions', () => {
  test('copies a code block', async ({ product }) => {
    const page = await openConversation(product, [buildAnswer(CODE_BLOCK)]);
    expect(await clickCopyButton(page, 'Copy code')).toBe(CODE);
  });

  test('copies an answer as Markdown', async ({ product }) => {
    const page = await openConversation(product, DIALOGUE);
    expect(await clickCopyButton(page, 'Copy answer')).toBe('In a **holt**.');
  });

  test('shares the conversation as a text file', async ({ product }) => {
    const page = await openConversation(product, DIALOGUE);
    const downloadEvent = page.waitForEvent('download');
    await getButton(page, 'Share as a text file').click();
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe('Field notes.txt');
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /Field notes.*You.*Where do otters sleep\?.*Assistant.*holt/s
    );
  });

  test('cancelling the confirm dialog keeps the conversation', async ({ product }) => {
    const { page, user } = await openResults(product, DIALOGUE);
    await page.getByTestId('result').click();
    await getButton(page, 'Delete conversation').click();
    await clickDialogButton(page, 'Cancel');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    expect((await user.request('GET', '/search')).body.results).toHaveLength(1);
  });

  test('deleting removes the conversation and returns to Search', async ({ product }) => {
    const { page, user } = await openResults(product, DIALOGUE);
    await page.getByTestId('result').click();
    await getButton(page, 'Delete conversation').click();
    await clickDialogButton(page, 'Delete');
    await page.waitForURL(/\/app\/search/);
    await page.getByTestId('result').waitFor({ state: 'detached' });
    expect((await user.request('GET', '/search')).body.results).toEqual([]);
  });

  test('a failed deletion is reported in the dialog', async ({ product }) => {
    product.expectFailedRequests(CONVERSATION_ROUTE);
    const page = await openConversation(product, DIALOGUE);
    await page.route(CONVERSATION_ROUTE, route => route.fulfill(SERVER_ERROR));
    await getButton(page, 'Delete conversation').click();
    await clickDialogButton(page, 'Delete');
    expect(await page.getByRole('dialog').getByRole('alert').innerText()).toBe('It broke.');
  });
});

describe('states', () => {
  test('shows a progress indicator until the conversation arrives', async ({ product }) => {
    const { page } = await openResults(product, DIALOGUE);
    const pendingRoutes: Route[] = [];
    await page.route(CONVERSATION_ROUTE, route => void pendingRoutes.push(route));
    await page.getByTestId('result').click();
    await page.getByRole('progressbar', { name: 'Loading the conversation' }).waitFor();
    await expect.poll(() => pendingRoutes).toHaveLength(1);
    await pendingRoutes[0]!.continue();
    await expect.poll(() => page.getByRole('article').count()).toBe(2);
  });

  test('a failed load can be retried', async ({ product }) => {
    product.expectFailedRequests(CONVERSATION_ROUTE);
    const { page } = await openResults(product, DIALOGUE);
    await page.route(CONVERSATION_ROUTE, route => route.fulfill(SERVER_ERROR), { times: 1 });
    await page.getByTestId('result').click();
    await page.getByText('It broke.').waitFor();
    await getButton(page, 'Try again').click();
    await expect.poll(() => page.getByRole('article').count()).toBe(2);
  });

  test('a conversation deleted on another device is reported as missing', async ({ product }) => {
    product.expectFailedRequests(CONVERSATION_ROUTE);
    const { page, user } = await openResults(product, DIALOGUE);
    const [{ conversationId }] = (await user.request('GET', '/search')).body.results;
    await user.request('DELETE', `/conversations/${conversationId}`);
    await page.getByTestId('result').click();
    await page.getByRole('heading', { name: 'Conversation not found' }).waitFor();
    await getButton(page, 'Go to Search').click();
    await expect.poll(() => page.getByTestId('result').count()).toBe(0);
  });

  test('offline, deleting is disabled with a note', async ({ product }) => {
    product.expectFailedRequests(/./);
    const page = await openConversation(product, DIALOGUE);
    await page.context().setOffline(true);
    await getOfflineBanner(page).waitFor();
    await page.getByText('Deleting needs a connection.').waitFor();
    expect(await getButton(page, 'Delete conversation').isDisabled()).toBe(true);
  });
});
