import { expect, test } from 'vitest';
import { overlay } from '../../markdown/spans';
import { colorCode } from '../color-code';
import { grammarFor } from '../grammars';

async function colored(code: string, start = 0) {
  const colors = await colorCode(
    { language: 'py', code, start, end: code.length },
    'python',
    'light'
  );
  return overlay([{ text: code.slice(start) }], colors).map(({ text, color }) => [text, color]);
}

test('knows a language by its usual names', () => {
  expect(['Python', 'c#', 'sh', 'constructor', ''].map(grammarFor)).toEqual([
    'python',
    'csharp',
    'bash',
    undefined,
    undefined,
  ]);
});

test('colours every line, and leaves ordinary text alone', async () => {
  expect((await colored('import os\n\n# done')).filter(([, color]) => color)).toEqual([
    ['import', '#D73A49'],
    ['# done', '#6A737D'],
  ]);
});

test('an excerpt that starts inside a string is coloured as one', async () => {
  expect(await colored('x = """\nimport os', 8)).toEqual([['import os', '#032F62']]);
});
