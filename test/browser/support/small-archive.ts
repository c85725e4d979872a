import type { OpenOptions, Product } from '../../support/product';
import { buildConversation } from './conversations';

/** Newest first. Every conversation contains the word "keeps". */
export const ALL_TITLES = ['Pods', 'Bread', 'Markup'];

/** Opens the app as a new user who has the three conversations of `ALL_TITLES`. */
export async function openSearch(product: Product, options: OpenOptions = {}) {
  const pods = buildConversation('Pods', 'A kubernetes pod keeps restarting', {
    model: 'gpt-4o',
    createdAt: '2025-04-01T03:00:00Z',
  });
  const bread = buildConversation('Bread', 'My sourdough keeps collapsing', {
    model: 'o3, high',
    createdAt: '2025-03-20T10:00:00Z',
  });
  const markup = buildConversation('Markup', 'React keeps escaping <b>bold</b> as undefined', {
    createdAt: '2025-03-01T03:00:00Z',
  });
  const user = await product.createUser([
    { source: 'chatgpt', conversations: [pods, bread] },
    { source: 'claude', conversations: [markup] },
  ]);
  return product.open({ user, ...options });
}
