import type { MessageInput } from '@aforesaid/contract';
import type { Locator, Page } from 'playwright-core';
import type { OpenOptions, Product } from '../support/product';
import { buildConversation } from './support';

export const buildPrompt = (content: string): MessageInput => ({ role: 'user', content });
export const buildAnswer = (content: string): MessageInput => ({ role: 'assistant', content });

/** Alternating prompts and answers of varying height. */
export function buildMessages(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const content = `Message ${index + 1}. ${'Some filler text. '.repeat(1 + ((index * 7) % 23))}`;
    return index % 2 === 0 ? buildPrompt(content) : buildAnswer(content);
  });
}

interface ConversationOptions extends OpenOptions {
  title?: string;
  query?: string;
}

/** Opens Search as a new user whose only conversation has `messages`. */
export async function openResults(
  product: Product,
  messages: MessageInput[],
  { title = 'Field notes', query = '', ...options }: ConversationOptions = {}
) {
  const conversation = buildConversation(title, '', { messages, model: 'claude-opus-4' });
  const user = await product.createUser([{ source: 'claude', conversations: [conversation] }]);
  const path = `/app/search?q=${encodeURIComponent(query)}`;
  const page = await product.open({ user, path, ...options });
  await page.getByTestId('result').waitFor();
  return { page, user };
}

export async function openConversation(
  product: Product,
  messages: MessageInput[],
  options?: ConversationOptions
) {
  const { page } = await openResults(product, messages, options);
  await page.getByTestId('result').click();
  await getMessageList(page).getByRole('article').first().waitFor();
  return page;
}

export const getMessageList = (page: Page) => page.getByRole('region', { name: 'Messages' });
export const getCurrentMatch = (page: Page) => page.getByTestId('current-match');

/** Whether the element's centre is inside the viewport, and neither clipped nor covered. */
export function isInView(locator: Locator) {
  return locator.evaluateAll(elements =>
    elements.some(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return (
        element.checkVisibility({ opacityProperty: true }) &&
        element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
      );
    })
  );
}

export function readStyle(locator: Locator, property: string) {
  return locator.evaluate(
    (element, name) => getComputedStyle(element).getPropertyValue(name),
    property
  );
}
