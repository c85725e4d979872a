import { describe, expect, it } from 'vitest';
import { matchConversation, parseQuery } from '..';

const match = (contents, typed, title = '') =>
  matchConversation({ title, contents }, parseQuery(typed));

describe.each([
  ['un café à Zürich', ['cafe', 'CAFÉ', 'zurich', 'cafe\u0301', '"cafe a zurich"'], ['cafes']],
  ['Straße Øresund Łódź İstanbul', ['strasse', 'oresund', 'lodz', 'istanbul'], []],
  ['ПРИВЕТ, ёжик', ['привет', 'ежик'], ['ривет']],
  ['ΟΔΟΣ', ['οδός', 'οδοσ'], []],
  ['ｆｕｌｌ ﬁle 𝐁𝐨𝐥𝐝 hy\u00adphen', ['full file bold hyphen'], []],
  ['我想学习数据库索引', ['数据库', '库', '引', '索引 学习', '索引，学习'], ['数库', '据数']],
  ['使用Python写代码', ['python', '用python', 'python写', '"使用Python写"'], ['使python']],
  ['東京でラーメンを', ['ラーメン', 'ﾗｰﾒﾝ', '東京て\u3099'], ['東京て']],
  ['𠮷野家で', ['𠮷', '𠮷野家'], []],
  ['데이터베이스를 배웁니다', ['데이터베이스 배웁', '베이스'.normalize('NFD')], ['바이스']],
  ['ฉันชอบกินข้าวผัด', ['ข้าวผัด', 'ชอบ', 'ข้าวผ'], ['ขาว']],
  ['اللُّغَةُ العَرَبِيَّة', ['اللغة', 'العربية', 'العـــربية'], []],
  ['كتب أحمد', ['كَتَبَ', 'احمد'], []],
  ['שָׁלוֹם עולם צה"ל', ['שלום', 'עוֹלָם', 'צה"ל שלום'], []],
  ['मुझे किताब चाहिए', ['किताब', 'किता'], ['कताब', 'कुतुब']],
  ['தமிழ் மொழி', ['மொழி', 'மொழி'.normalize('NFD')], ['மழ']],
  ['np.array(src/app/main.ts)', ['array', 'np.array', 'np.arr', 'main.ts'], ['array.np']],
  ['bob@example.com https://a.dev/guide#setup', ['example', '"guide"', 'guide#setup'], []],
  ['useEffect snake_case', ['useeffect', 'useEffect', 'effect', 'case', 'snake_case'], ['fect']],
  ['XMLHttpRequest URLs', ['"xml" "http" "request"', 'urls'], ['ls']],
  ['<div className> List<String>', ['classname', 'string', '<div'], []],
  ['C++17', ['c++', 'C++ 17', 'Ｃ＋＋'], ['c#', '"c"']],
  ['C# and count++', ['c#', '"count"', 'count++'], ['c++']],
  ['rm -rf, push --force', ['rm -rf', '--force', '—force'], ['rm -"rf"']],
  ['it doesn’t fit a 27" screen', ["doesn't", 'screen 27" fit'], []],
  [
    'one two three',
    ['“one two”', '„two three“', '"two thr'],
    ['"two thr"', '"one three"', 'on two'],
  ],
  ['x'.repeat(60), ['x'.repeat(60), `"${'x'.repeat(50)}"`], []],
  ['!!! 🙂', [], ['!!!', '🙂', '""', '-']],
])('%s', (text, found, notFound) => {
  it.each(found)('is found by %s', typed => expect(match([text], typed)).not.toBeNull());
  it.each(notFound)('is not found by %s', typed => expect(match([text], typed)).toBeNull());
});

describe('a conversation', () => {
  const contents = ['red apples', 'green pears', 'red pears', 'more red pears'];

  it('counts the messages that hold every word', () => {
    expect(match(contents, 'red pears')).toEqual({ together: true, ordinal: 2, matchCount: 2 });
  });

  it('matches words that are spread over messages, but no phrase across two', () => {
    expect(match(contents, 'apples green')).toEqual({ together: false, ordinal: 0, matchCount: 2 });
    expect(match(contents, '"apples green"')).toBeNull();
  });

  it('has no best message when only its title matches', () => {
    expect(match(contents, 'fru', 'Fruit')).toEqual({
      together: true,
      ordinal: null,
      matchCount: 0,
    });
  });

  it('is excluded by a word anywhere in it', () => {
    expect(match(contents, 'apples -"green"')).toBeNull();
    expect(match(contents, 'apples -"fruit"', 'Fruit')).toBeNull();
    expect(match(contents, 'appl -"gree" -"pears red"')).not.toBeNull();
    expect(match(contents, '-"plums"')).toEqual({ together: true, ordinal: null, matchCount: 0 });
  });
});
