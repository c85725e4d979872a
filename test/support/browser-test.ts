import { test as base } from 'vitest';
import { startProduct, type Product } from './product';

export { expect } from 'vitest';

/** One server and browser for the file. A test's pages close with it, and their problems fail it. */
export const test = base.extend<{ sharedProduct: Product; product: Product }>({
  sharedProduct: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, use) => {
      const product = await startProduct();
      await use(product);
      await product.close();
    },
    { scope: 'file' },
  ],
  product: async ({ sharedProduct }, use) => {
    await use(sharedProduct);
    await sharedProduct.closePages();
  },
});
