import { assistant, code, lines, user, type Script } from './script';

export const geminiScripts: Script[] = [
  {
    title: 'Limiter settings for a podcast',
    daysAgo: 41,
    messages: [
      user('My co-host laughs and the whole mix clips. How should I set the limiter?'),
      assistant(
        'Set the lookahead to about 5 ms so that peaks are caught before they clip.',
        lines(
          '| Control | Value |',
          '|---|---|',
          '| Ceiling | −1 dBTP |',
          '| Release | 100 ms |',
          '| Loudness | −16 LUFS |'
        )
      ),
    ],
  },
  {
    title: 'Four days in Lisbon',
    daysAgo: 7,
    messages: [
      user('Four days in Lisbon with my dad, who is not keen on hills.'),
      assistant(
        'Stay in Baixa, which is flat, and ride up so that you only ever walk down.',
        lines(
          '1. **Baixa and the river**',
          '   - Ferry to Cacilhas for lunch',
          '2. **Belém** by tram 15',
          '3. **Alfama**, starting from a taxi to the castle',
          '4. **Parque das Nações** and the aquarium'
        ),
        'Timetables are on the [Carris site](https://www.carris.pt).'
      ),
    ],
  },
  {
    title: '数据库索引是怎么工作的',
    model: 'gemini-2.5-pro',
    daysAgo: 19,
    messages: [
      user('我想学习数据库索引，能用简单的话解释一下吗？'),
      assistant(
        '索引就像书的目录：不用逐页翻找，就能直接跳到需要的位置。',
        '最常见的是 **B 树**，查找只需要 $O(\\log n)$ 步。代价是每次写入都要同时更新索引，所以只给经常查询的列建索引。'
      ),
    ],
  },
  {
    title: 'Sum a column by month in Sheets',
    daysAgo: 52,
    messages: [
      user('Dates in A, amounts in B. I want the total for the month that starts in D2.'),
      assistant(
        code('', '=SUMIFS(B:B, A:A, ">="&D2, A:A, "<"&EDATE(D2, 1))'),
        'Comparing with the first of the next month keeps entries from late on the last day.'
      ),
    ],
  },
  {
    title: 'मसाला चाय कैसे बनाएँ',
    daysAgo: 83,
    messages: [
      user('दो कप मसाला चाय बनाने का तरीका बताइए।'),
      assistant(
        'एक कप पानी में अदरक और दो इलायची उबालें। दो चम्मच चायपत्ती डालें, फिर एक कप दूध और स्वाद के अनुसार चीनी मिलाकर तीन मिनट पकाएँ।'
      ),
    ],
  },
  {
    title: 'Heat pump running costs',
    model: 'gemini-2.5-pro',
    daysAgo: 112,
    messages: [
      user(
        'Gas costs me $0.06 per kWh and electricity $0.18. Would a heat pump be cheaper to run?'
      ),
      assistant(
        'With a boiler that is 90% efficient, it breaks even at',
        '$$\\text{COP} = 0.9 \\times \\frac{0.18}{0.06} = 2.7$$',
        'A well-fitted one averages 3 to 4 over the year, so yes, by roughly 10 to 30%.'
      ),
    ],
  },
  {
    title: 'สั่งอาหารแบบไม่เผ็ด',
    daysAgo: 171,
    messages: [
      user('How do I order fried rice in Thai, not spicy?'),
      assistant(
        'Say **ขอข้าวผัดไม่เผ็ด** (*khǒr khâao phàt mâi phèt*), and end with ครับ or ค่ะ to be polite.'
      ),
    ],
  },
  {
    title: 'Why is the sky blue, for a six-year-old',
    daysAgo: 236,
    messages: [
      user('Explain why the sky is blue to a six-year-old.'),
      assistant(
        'Sunlight is all the colours mixed together. Red walks straight through the air, but blue is bouncy and gets knocked all over the sky, so wherever you look, some blue is coming your way.'
      ),
    ],
  },
  {
    title: 'Bike chain skips under load',
    daysAgo: 301,
    messages: [
      user('I fitted a new chain and now it skips when I stand on the pedals.'),
      assistant(
        'The old chain wore the cassette to its own shape. If it skips only in your favourite gears, replace the cassette; if in all of them, look for a stiff link.'
      ),
    ],
  },
];
