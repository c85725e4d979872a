import type { Page } from 'playwright-core';

/** The titles of the rendered search results, in list order. */
export async function readResultTitles(page: Page) {
  const texts = await page.getByTestId('result').allInnerTexts();
  return texts.map(text => text.split('\n')[0]);
}

/** Every key and value in the app's IndexedDB store, one per line. */
export function readDeviceStorage(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>(resolve => {
        const request = indexedDB.open('aforesaid');
        request.onsuccess = () => {
          const entries = request.result.transaction('entries').objectStore('entries');
          const [keys, values] = [entries.getAllKeys(), entries.getAll()];
          values.onsuccess = () => resolve([...keys.result, ...values.result].join('\n'));
        };
      })
  );
}

/** Returns an array that receives the parameters of every later GET /search request. */
export function recordSearchRequests(page: Page) {
  const requests: URLSearchParams[] = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/search') requests.push(searchParams);
  });
  return requests;
}
