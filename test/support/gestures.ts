import type { Locator, Page } from 'playwright-core';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEPS = 12;

/** Moves one finger across the screen. Playwright itself can only tap. */
export async function drag(page: Page, from: Point, to: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= DRAG_STEPS; step++) {
    const x = from.x + ((to.x - from.x) * step) / DRAG_STEPS;
    const y = from.y + ((to.y - from.y) * step) / DRAG_STEPS;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function dropFile(target: Locator, name: string, content: Uint8Array | string) {
  const dataTransfer = await target.evaluateHandle(
    (_, file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
      return transfer;
    },
    { name, bytes: [...Buffer.from(content)] }
  );
  for (const type of ['dragenter', 'dragover', 'drop']) {
    await target.dispatchEvent(type, { dataTransfer });
  }
}
