import { describe, expect, it } from 'vitest';
import {
  conversationsOf,
  looseFile,
  outcomesOf,
  refusalOf,
  zipFile,
} from '../../__tests__/support/read';
import { buildTurn, serializeHtml, serializeJson } from './support/takeout';

const ACTIVITY_DIRECTORY = 'Takeout/My Activity/Gemini Apps';
const RECORDS = [buildTurn('Mine', 0, { chats: ['a1'] })];
const SEARCH_ACTIVITY = serializeJson([buildTurn('Pizza', 0, { product: 'Search' })]);

async function readZip(entries: Record<string, unknown>) {
  return conversationsOf('gemini', await zipFile('takeout.zip', entries));
}

function buildAiStudioChat(text: string) {
  return { chunkedPrompt: { chunks: [{ role: 'user', text }] } };
}

describe('locating files in a zip', () => {
  it.each([
    `${ACTIVITY_DIRECTORY}/MyActivity.html`,
    `${ACTIVITY_DIRECTORY}/My Activity.json`,
    'Takeout/My Activity/Bard/MyActivity.json',
    'Takeout/Mon activité/Applications Gemini/MonActivité.json',
    'Takeout/マイ アクティビティ/Gemini アプリ/マイアクティビティ.html',
    'Takeout/내 활동/제미나이/내활동.json',
    'renamed.json',
  ])('finds %s', async path => {
    const content = path.endsWith('.html') ? serializeHtml(RECORDS) : serializeJson(RECORDS);
    expect(await readZip({ [path]: content })).toMatchObject([{ title: 'Mine' }]);
  });

  it('ignores uploads, inner zips and other products', async () => {
    const uploadedActivity = serializeJson([buildTurn('Uploaded', 90)]);
    const innerZip = await zipFile('inner.zip', { 'MyActivity.json': uploadedActivity });

    const conversations = await readZip({
      'Takeout/My Activity/Search/MyActivity.json': SEARCH_ACTIVITY,
      [`${ACTIVITY_DIRECTORY}/MyActivity-0123456789abcdef.json`]: uploadedActivity,
      [`${ACTIVITY_DIRECTORY}/broken.json`]: '[{"a":',
      [`${ACTIVITY_DIRECTORY}/inner.zip`]: innerZip.buffer,
      [`${ACTIVITY_DIRECTORY}/MyActivity.json`]: serializeJson(RECORDS),
    });

    expect(conversations).toMatchObject([{ title: 'Mine' }]);
  });

  it('reads a turn once when two activity files overlap', async () => {
    const conversations = await readZip({
      [`${ACTIVITY_DIRECTORY}/MyActivity.html`]: serializeHtml(RECORDS),
      [`${ACTIVITY_DIRECTORY}/MyActivity.json`]: serializeJson([
        ...RECORDS,
        buildTurn('Later', 1, { chats: ['a1'] }),
      ]),
    });

    expect(conversations.map(({ messages }) => messages.length)).toEqual([4]);
  });

  it.each(['a', 'z'])(
    'keeps the answer of a turn that is unanswered in directory %s',
    async directory => {
      const conversations = await readZip({
        [`${directory}/${ACTIVITY_DIRECTORY}/MyActivity.html`]: serializeHtml([
          { ...RECORDS[0]!, answers: [] },
        ]),
        [`m/${ACTIVITY_DIRECTORY}/MyActivity.json`]: serializeJson(RECORDS),
      });

      expect(conversations).toMatchObject([
        { messages: [{ content: 'Mine' }, { content: 'Answer' }] },
      ]);
    }
  );

  it('reads activity and Workspace files of one Takeout', async () => {
    const conversations = await readZip({
      [`${ACTIVITY_DIRECTORY}/MyActivity.json`]: serializeJson(RECORDS),
      'Takeout/Gemini in Workspace/Conversation History/conversation_17.txt': {
        conversation_turns: [{ user_turn: { prompt: 'Work' } }],
      },
    });

    expect(conversations).toMatchObject([{ title: 'Mine' }, { title: 'Work' }]);
  });

  it.each(['Poem', 'Python 3.12', 'Debugging Next.js'])(
    'finds the AI Studio chat titled %s',
    async title => {
      const conversations = await readZip({
        [`Google AI Studio/${title}`]: buildAiStudioChat('Hi'),
      });
      expect(conversations).toMatchObject([{ title }]);
    }
  );

  it.each([
    ['', 'Gemini tips'],
    ['chats/', 'Gemini tips'],
    ['', 'Debugging Next.js'],
    ['', 'User onboarding'],
  ])(
    'finds every AI Studio chat in directory %j when one is titled %s',
    async (directory, title) => {
      const conversations = await readZip({
        [`${directory}Clay`]: buildAiStudioChat('One'),
        [`${directory}${title}`]: buildAiStudioChat('Two'),
      });
      expect(conversations.map(conversation => conversation.title).sort()).toEqual(['Clay', title]);
    }
  );
});

describe('invalid input', () => {
  it('explains a Takeout that holds only Gems', async () => {
    const zip = await zipFile('takeout.zip', {
      'Takeout/Gemini/gemini_gems_data.html': '<div></div>',
    });

    expect(await refusalOf('gemini', zip)).toEqual({
      message: "This doesn't look like a Gemini export",
      advice: expect.stringMatching(/Gems, not your chats.*My Activity.*Gemini Apps/),
    });
  });

  it('explains a Takeout without Gemini activity', async () => {
    const zip = await zipFile('takeout.zip', {
      'Takeout/My Activity/Search/MyActivity.json': SEARCH_ACTIVITY,
    });
    expect((await refusalOf('gemini', zip)).advice).toContain('no Gemini activity');
  });

  it.each([
    ['MyActivity.json', serializeJson],
    ['MyActivity.html', serializeHtml],
  ])('refuses a truncated %s', async (name, serialize) => {
    const truncatedText = serialize([...RECORDS, buildTurn('Later', 1)]).slice(0, -80);
    expect((await refusalOf('gemini', looseFile(name, truncatedText))).advice).toContain(
      'cut short'
    );
  });

  it('counts an invalid JSON record as failed and reads the others', async () => {
    const text = serializeJson(RECORDS).replace('[', '[{"title": "Broken", oops},');

    expect(await outcomesOf('gemini', looseFile('MyActivity.json', text))).toMatchObject([
      { type: 'conversation' },
      { type: 'failed', title: 'Broken' },
    ]);
  });
});
