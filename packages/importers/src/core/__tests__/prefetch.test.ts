import { expect, it } from 'vitest';
import { collect, fileInPieces } from '../../__tests__/support/read';
import { readTexts } from '../prefetch';

function createTrackedFile(...chunks: string[]) {
  const file = { ...fileInPieces('file', '', [1]), state: 'unread', readText };
  async function* readText() {
    file.state = 'open';
    try {
      yield* chunks;
    } finally {
      file.state = 'closed';
    }
  }
  return file;
}

it("yields each file's chunks in order", async () => {
  const files = [createTrackedFile('a', 'b'), createTrackedFile(), createTrackedFile('c')];
  const chunksByFile = [];
  for await (const { chunks } of readTexts(files)) chunksByFile.push(await collect(chunks));
  expect(chunksByFile).toEqual([['a', 'b'], [], ['c']]);
});

it('opens one file ahead', async () => {
  const files = ['a', 'b', 'c'].map(text => createTrackedFile(text));
  await readTexts(files).next();
  expect(files.map(file => file.state)).toEqual(['open', 'open', 'unread']);
});

it('closes the open files when the caller stops', async () => {
  const files = ['a', 'b', 'c'].map(text => createTrackedFile(text));
  const texts = readTexts(files);
  await texts.next();
  await texts.return(undefined);
  expect(files.map(file => file.state)).toEqual(['closed', 'closed', 'unread']);
});

it("throws a file's error only when that file is read", async () => {
  const readText = () => ({
    [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(new Error('Damaged')) }),
  });
  const texts = readTexts([createTrackedFile('a'), { ...createTrackedFile(), readText }]);
  const readNextFile = async () => collect((await texts.next()).value.chunks);

  expect(await readNextFile()).toEqual(['a']);
  await expect(readNextFile()).rejects.toThrow('Damaged');
});
