import { expect, it } from 'vitest';
import { canvasText } from '../canvas';

const content = 'Hot【3†source】. \ue203Dry.\ue204';

it('removes the citation markers of a document', () => {
  expect(canvasText(JSON.stringify({ type: 'document', content }))).toBe('Hot. Dry.');
});

it('keeps the same characters in code', () => {
  expect(canvasText(JSON.stringify({ type: 'code/sh', content }))).toBe(
    `\`\`\`sh\n${content}\n\`\`\``
  );
});
