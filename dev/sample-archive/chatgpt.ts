import { assistant, attachment, code, lines, reasoning, tool, user, type Script } from './script';

export const chatgptScripts: Script[] = [
  {
    title: 'Splitting CSV with quotes',
    model: 'gpt-4o',
    daysAgo: 23,
    messages: [
      user('line.split(",") breaks on rows like 42,"Okafor, Ada",Lagos. Is there a quick fix?'),
      assistant(
        'For a one-off script, split on commas only where a lookahead finds an even number of quotes after it.',
        code('javascript', 'const fields = line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/);'),
        "It can't cope with line breaks inside a field, so use a CSV parser for files you don't control."
      ),
      user('It crawls on one very wide file.'),
      assistant(
        'The lookahead reads the rest of the line again at every comma, so the cost is $O(n^2)$. That is the moment to switch to a parser.'
      ),
    ],
  },
  {
    title: 'Overpay the mortgage or save?',
    model: 'o3',
    daysAgo: 2,
    messages: [
      user('I owe $240,000 at 5% with 25 years to go. What does an extra $200 a month get me?'),
      reasoning(
        'Work out the level payment first, then solve the annuity formula for the number of months at the higher payment, and compare the totals.'
      ),
      assistant(
        'With a monthly rate \\(r = 0.05/12\\) and \\(n = 300\\) payments, you now pay',
        '\\[ M = P\\,\\frac{r(1+r)^n}{(1+r)^n - 1} \\approx 1403 \\]',
        lines(
          '| Plan | Monthly | Years | Interest |',
          '|---|--:|--:|--:|',
          '| As it is | $1,403 | 25.0 | $180,900 |',
          '| With $200 | $1,603 | 19.6 | $137,000 |'
        ),
        'You would save about **$44,000** and finish more than five years early. Keep an emergency fund first, because overpayments are hard to take back.'
      ),
    ],
  },
  {
    title: 'Which months sell the most?',
    model: 'gpt-4o',
    daysAgo: 9,
    messages: [
      attachment(
        'market-stall.csv',
        lines(
          'date,item,total',
          '2025-05-03,mug,54',
          '2025-06-14,planter,210',
          '2025-11-29,mug,396',
          '2025-12-13,bowl,540'
        )
      ),
      user('These are the takings from my pottery stall. When should I have the most stock?'),
      tool(
        code(
          'python',
          'import pandas as pd',
          '',
          'sales = pd.read_csv("market-stall.csv", parse_dates=["date"])',
          'sales.groupby(sales.date.dt.month_name()).total.sum().nlargest(3)'
        )
      ),
      tool(code('', 'December    540', 'November    396', 'June        210')),
      assistant(
        '**November and December** bring in 78% of your takings. Allowing for drying and two firings, start throwing mugs and bowls in September.'
      ),
    ],
  },
  {
    title: 'useEffect runs twice',
    model: 'gpt-5',
    daysAgo: 12,
    messages: [
      user('Why does my useEffect fetch twice on mount?'),
      assistant(
        'Strict Mode mounts, unmounts and mounts again in development, to expose effects with no clean-up. Abort the request and the first one becomes harmless:',
        code(
          'tsx',
          'useEffect(() => {',
          '  const controller = new AbortController();',
          '  loadOrders(controller.signal).then(setOrders, ignoreAbort);',
          '  return () => controller.abort();',
          '}, []);'
        )
      ),
    ],
  },
  {
    title: '東京で雨の日に行ける場所',
    model: 'gpt-4o',
    daysAgo: 31,
    messages: [
      user(
        '土曜日は雨らしいです。東京で子どもと楽しめる場所と、近くのラーメン屋を教えてください。'
      ),
      assistant(
        '上野がおすすめです。駅から近く、ほとんど濡れずに移動できます。',
        lines(
          '1. **国立科学博物館**：恐竜の化石が人気です。',
          '2. **国際子ども図書館**：静かに休憩できます。'
        ),
        'ラーメンは御徒町の周辺に店が多いので、混む前の11時半ごろに行きましょう。'
      ),
    ],
  },
  {
    title: 'Sourdough keeps coming out flat',
    model: 'gpt-4o',
    daysAgo: 38,
    messages: [
      user(
        'My loaves spread into a pancake as soon as I turn them out. 80% hydration, nine hours on the counter.'
      ),
      assistant(
        'That sounds overproofed. Change one thing at a time:',
        lines(
          '1. End the bulk rise when the dough has grown by half, whatever the clock says.',
          '2. Drop to 70% hydration until shaping feels easy.',
          '3. Proof overnight in the fridge and bake it cold.'
        )
      ),
      user('Stopped at five hours and got an ear for the first time!'),
      assistant(
        'Well done. Note the kitchen temperature beside that time, because in summer it will be nearer four.'
      ),
    ],
  },
  {
    title: 'Undo a force push',
    model: 'gpt-5',
    daysAgo: 44,
    messages: [
      user("I ran git push --force and wiped a colleague's commits. Help."),
      assistant(
        "They are still in your colleague's clone. Ask them to run this before they pull:",
        code('bash', 'git branch rescue main', 'git push origin rescue'),
        'Then merge `rescue`. From now on use `--force-with-lease`, which refuses when the remote has moved.'
      ),
    ],
  },
  {
    title: 'Bayes and a positive test',
    model: 'o3',
    daysAgo: 66,
    messages: [
      user(
        'A test catches 99% of cases and has 5% false positives. 1 in 200 people has the condition. What does a positive result mean?'
      ),
      reasoning(
        'True positives: 0.99 × 0.005 = 0.00495. False positives: 0.05 × 0.995 = 0.04975. About 9%. Counts of people will be clearer than the formula alone.'
      ),
      assistant(
        'About a **9%** chance. Writing $D$ for having the condition:',
        '$$P(D \\mid +) = \\frac{0.00495}{0.00495 + 0.04975} \\approx 0.09$$',
        'Among 10,000 people, about 50 test positive because they have it, and about 500 by mistake.'
      ),
    ],
  },
  {
    title: 'Carta al casero por la fianza',
    model: 'gpt-4o-mini',
    daysAgo: 71,
    messages: [
      user(
        'Dejé el piso hace seis semanas y aún no me han devuelto la fianza. ¿Me escribes un mensaje firme pero educado?'
      ),
      assistant(
        '> Buenos días: entregué las llaves hace seis semanas y el piso quedó en buen estado, como muestran las fotos adjuntas. Le ruego que me transfiera la fianza antes del viernes o que me detalle por escrito cualquier deducción.',
        'Envíalo por un medio que deje constancia de la fecha.'
      ),
    ],
  },
  {
    title: 'From 5k to a half marathon',
    model: 'gpt-4o',
    daysAgo: 97,
    messages: [
      user('I run 5k three times a week. Can I be ready for a half in twelve weeks?'),
      assistant(
        'Yes, if the aim is to finish comfortably. Keep two runs as they are and stretch the third:',
        lines(
          '| Weeks | Long run |',
          '|---|---|',
          '| 1–4 | 7, 8, 10, 7 km |',
          '| 5–8 | 11, 13, 14, 10 km |',
          '| 9–11 | 16, 18, 12 km |'
        ),
        'Run them slowly enough to talk in whole sentences.'
      ),
    ],
  },
  {
    title: 'Docker image is 1.9 GB',
    model: 'gpt-4o',
    daysAgo: 128,
    messages: [
      user('My small Go service builds into a 1.9 GB image. What am I doing wrong?'),
      assistant(
        'You are shipping the compiler. Build in one stage and copy only the binary:',
        code(
          'dockerfile',
          'FROM golang:1.23 AS build',
          'WORKDIR /src',
          'COPY . .',
          'RUN CGO_ENABLED=0 go build -o /service',
          '',
          'FROM gcr.io/distroless/static',
          'COPY --from=build /service /service',
          'ENTRYPOINT ["/service"]'
        )
      ),
    ],
  },
  {
    title: 'מתכון לשקשוקה',
    model: 'gpt-4o-mini',
    daysAgo: 163,
    messages: [
      user('איך מכינים שקשוקה לשני אנשים?'),
      assistant(
        'זה לוקח בערך **25 דקות**:',
        lines(
          '1. מטגנים בצל, פלפל ושום בשמן זית.',
          '2. מוסיפים ארבע עגבניות, פפריקה וכמון ומבשלים רבע שעה.',
          '3. שוברים פנימה ארבע ביצים ומכסים עד שהחלבון מתייצב.'
        )
      ),
    ],
  },
  {
    title: "A toast for my sister's wedding",
    model: 'gpt-4o',
    daysAgo: 201,
    messages: [
      user(
        'Two minutes, warm, not soppy. She taught me to ride a bike by letting go and lying about it.'
      ),
      assistant(
        'Open with the bike and come back to it at the end:',
        '> She promised she was still holding on. She was forty metres behind me, cheering. That is how she loves people: she knows you can do it before you do.',
        'In between, tell one story about the two of them together. Then raise the glass and sit down.'
      ),
    ],
  },
  {
    title: 'Centre a dialog with CSS',
    model: 'gpt-4o-mini',
    daysAgo: 262,
    messages: [
      user('Shortest way to centre a <div className="dialog"> both ways?'),
      assistant(
        code(
          'css',
          '.backdrop {',
          '  display: grid;',
          '  place-items: center;',
          '  min-height: 100dvh;',
          '}'
        )
      ),
    ],
  },
  {
    title: 'Yellow leaves on a monstera',
    daysAgo: 322,
    messages: [
      user('The lower leaves of my monstera are turning yellow and soft.'),
      assistant(
        'Soft and yellow usually means too much water; crisp and brown means too little. Let the top five centimetres dry out, and check that the pot drains.'
      ),
    ],
  },
];
