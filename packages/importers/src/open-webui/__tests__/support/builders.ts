export const CREATED_AT_SECONDS = Date.UTC(2026, 2, 10, 12) / 1000;

/** A linear `chat.history` with ids m0, m1, … whose roles alternate, starting with the user. */
export function buildHistory(messages: object[]) {
  const nodes = messages.map((message, index) => ({
    id: `m${index}`,
    parentId: index === 0 ? null : `m${index - 1}`,
    timestamp: CREATED_AT_SECONDS,
    ...(index % 2 === 0 ? { role: 'user' } : { role: 'assistant', model: 'llama3.1:8b' }),
    ...message,
  }));
  return {
    currentId: nodes.at(-1)?.id,
    messages: Object.fromEntries(nodes.map(node => [node.id, node])),
  };
}

export type OpenWebUiRecord = ReturnType<typeof buildOpenWebUiRecord>;

/** A record of an export or of the API. `texts` alternate between prompt and answer. */
export function buildOpenWebUiRecord(title: string, texts = ['A prompt', 'An answer']) {
  return {
    id: `id-${title.replaceAll(' ', '-')}`,
    user_id: 'user-1',
    title,
    created_at: CREATED_AT_SECONDS,
    updated_at: CREATED_AT_SECONDS + texts.length,
    archived: false,
    pinned: false,
    folder_id: null as string | null,
    chat: { id: '', title, history: buildHistory(texts.map(content => ({ content }))) },
  };
}
