import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { getMarkedTexts, TestArchive } from './test-archive';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('tokenization', () => {
  const CASES: [text: string, matching: string[], nonMatching: string[]][] = [
    ['un café à Zürich', ['cafe', 'zurich', 'CAFÉ', 'cafe\u0301'], ['cafes']],
    ['Straße', ['strasse'], []],
    ['ПРИВЕТ', ['привет', 'п'], ['ривет']],
    ['我想学习数据库索引', ['数据库', '库', '引', '索引 学习'], ['数库', '据数']],
    ['使用Python写', ['python', '用python写'], ['使python']],
    ['東京でラーメンを', ['ラーメン', 'ﾗｰﾒﾝ'], ['東京て']],
    ['𠮷野家 﨑', ['𠮷', '𠮷野家', '﨑'], []],
    ['데이터베이스를 배웁니다', ['데이터베이스', '베이스'.normalize('NFD')], ['바이스']],
    ['ฉันชอบกินข้าวผัด', ['ข้าวผัด', 'ชอบ'], ['ขาว']],
    ['اللُّغَةُ العَرَبِيَّة', ['اللغة', 'العَرَبِيَّة'], []],
    ['كتب أحمد', ['كَتَبَ', 'احمد'], []],
    ['שָׁלוֹם עולם', ['שלום', 'עוֹלָם', '"שלום עולם"'], []],
    ['मुझे किताब चाहिए', ['किताब', 'किता'], ['कताब', 'कुतुब']],
    ['سنة ٢٠٢٤', ['2024', '۲۰۲۴'], []],
    ['oʻzbek', ["o'zbek"], []],
    ['ज़रूर हूँ', ['जरूर', 'हूं'], []],
    ['தமிழ் மொழி', ['மொழி'], ['மழ']],
    ['അവന്\u200d വന്നു', ['അവൻ'], []],
    ['np.array', ['array', 'np.array', 'np.arr'], ['array.np']],
    ['src/app/main.ts', ['main.ts', 'app/main'], ['src/main']],
    ['bob@example.com', ['example', 'bob@example.com'], []],
    ['https://docs.test/guide#setup', ['docs.test/guide', 'setup'], []],
    ['useEffect', ['useeffect', 'effect', 'useEff'], ['fect']],
    ['snake_case', ['case', 'snake_case'], []],
    ['<div className>', ['classname', '<div'], []],
    ['List<String>', ['string', 'List<String>'], []],
    ['C++', ['c++'], ['c#']],
    ['C#', ['c#'], ['c++']],
    ['rm -rf, push --force', ['rm -rf', '--force'], ['rm -"rf"']],
  ];
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(
      server,
      CASES.map(([text], index) => ({ title: String(index), contents: [text] }))
    );
  });

  CASES.forEach(([text, matching, nonMatching], index) => {
    it.each(matching)(`finds and highlights ${text} by %s`, async q => {
      const { results } = await archive.fetchPage({ q });
      const result = results.find(({ title }) => title === String(index));
      expect(result?.snippet.marks.length).toBeGreaterThan(0);
    });

    it.each(nonMatching)(`does not find ${text} by %s`, async q => {
      expect(await archive.findTitles(q)).not.toContain(String(index));
    });
  });
});

describe('query syntax', () => {
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(server, [
      { title: 'Adjacent', contents: ['a regex lookahead'] },
      { title: 'Reversed', contents: ['a lookahead regex', 'in Python'] },
      { title: 'Split', contents: ['a regex', 'lookahead'] },
    ]);
  });

  it.each([
    ['requires every word', 'regex python', ['Reversed']],
    ['searches the title', 'split regex', ['Split']],
    ['treats the last word as a prefix', 'regex pyt', ['Reversed']],
    ['treats a single letter as a prefix', 'regex p', ['Reversed']],
    ['treats no other word as a prefix', 'pyt regex', []],
    ['matches a phrase in order within one message', '"regex lookahead"', ['Adjacent']],
    ['accepts curly quotes', '“regex lookahead”', ['Adjacent']],
    ['ends an unclosed phrase with a prefix', '"regex l', ['Adjacent']],
    ['ends a closed phrase with a whole word', '"regex look"', []],
    ['excludes by a word in any message', 'regex -"python"', ['Adjacent', 'Split']],
    ['excludes by a phrase', 'regex -"regex lookahead"', ['Reversed', 'Split']],
    ['accepts an exclusion alone', '-"split"', ['Adjacent', 'Reversed']],
    ['treats a dash without quotes as text', 'regex -python', ['Reversed']],
  ])('%s', async (_rule, q, expected) => {
    expect((await archive.findTitles(q)).sort()).toEqual(expected);
  });

  it("does not match another user's conversations", async () => {
    const otherArchive = await TestArchive.create(server, [{ title: 'Own', contents: ['regex'] }]);
    expect(await otherArchive.findTitles('regex')).toEqual(['Own']);
  });
});

describe('a message of several megabytes', () => {
  const filler = Array.from({ length: 200_000 }, (_, index) => `the item${index % 50_000} 🙂`);
  const content = `Opening line. ${filler.join(' ')} and the final sentence`;
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(server, [{ title: 'Log', contents: ['Read it', content] }]);
  });

  it('is stored whole', async () => {
    const { conversationId } = await archive.findFirstResult('opening');
    const { body } = await archive.owner.request('GET', `/conversations/${conversationId}`);
    // A boolean comparison keeps a failure from printing a diff of megabytes.
    expect(body.messages[1].content === content).toBe(true);
  });

  it.each([
    ['sentence final', ['final', 'sentence']],
    ['"and the final sentence"', ['and the final sentence']],
  ])('is found by its last words: %s', async (q, expected) => {
    const { ordinal, snippet } = await archive.findFirstResult(q);
    expect(ordinal).toBe(1);
    expect(getMarkedTexts(snippet)).toEqual(expected);
  });

  it('counts as one match for words at its two ends', async () => {
    const result = await archive.findFirstResult('opening sentence');
    expect(result).toMatchObject({ ordinal: 1, matchCount: 1 });
  });

  it('is found by phrases that cross a passage boundary', async () => {
    // These overlapping phrases cover more than the first two passages.
    for (let index = 0; index < 600; index += 12) {
      const phrase = filler.slice(index, index + 13).join(' ');
      const { snippet } = await archive.findFirstResult(`"${phrase}"`);
      expect(getMarkedTexts(snippet)[0]).toContain(`the item${index} `);
    }
  });
});
