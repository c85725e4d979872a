import { expect, it } from 'vitest';
import { buildChatGptTree, conversationsOf, zipFile } from '../../__tests__/support/read';
import { assistant, user } from './support/messages';

const buildReport = (text: string, create_time: number) => ({
  widget_state: { report_message: assistant(text, { create_time }) },
});

it("orders a chat's reports by time, regardless of their order in the zip", async () => {
  const zip = await zipFile('export.zip', {
    'conversations.json': [{ ...buildChatGptTree([user('Research')]), conversation_id: 'c1' }],
    'library_files.json': ['file_a', 'file_b'].map(file_id => ({
      file_id,
      library_artifact_type: 'deep_research_report',
      origination_thread_id: 'c1',
    })),
    'file_a.dat': buildReport('Later', 1_800_000_200),
    'file_b.dat': buildReport('Earlier', 1_800_000_100),
  });

  const [conversation] = await conversationsOf('chatgpt', zip);

  expect(conversation!.messages.map(({ content }) => content)).toEqual([
    'Research',
    'Earlier',
    'Later',
  ]);
});
