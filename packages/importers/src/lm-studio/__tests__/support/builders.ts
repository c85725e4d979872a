export const CREATED_AT_MS = Date.UTC(2026, 2, 10, 12);

export function buildTextPart(text: string) {
  return { type: 'text', text };
}

export function buildContentBlock(content: object[], overrides: object = {}) {
  return {
    type: 'contentBlock',
    stepIdentifier: `${CREATED_AT_MS + 5000}-0.25`,
    content,
    genInfo: { identifier: 'qwen3-14b' },
    ...overrides,
  };
}

export function buildUserTurn(text: string, overrides: object = {}) {
  const version = { type: 'singleStep', role: 'user', content: [buildTextPart(text)] };
  return { versions: [{ ...version, ...overrides }], currentlySelected: 0 };
}

export function buildAssistantTurn(steps: object[], overrides: object = {}) {
  const version = { type: 'multiStep', role: 'assistant', steps };
  return { versions: [{ ...version, ...overrides }], currentlySelected: 0 };
}

/** The content of a `.conversation.json` file. `texts` alternate between prompt and answer. */
export function buildLmStudioChat(name: string, texts = ['A prompt', 'An answer']) {
  return {
    name,
    createdAt: CREATED_AT_MS,
    systemPrompt: '',
    messages: texts.map((text, index) =>
      index % 2 === 0
        ? buildUserTurn(text)
        : buildAssistantTurn([buildContentBlock([buildTextPart(text)])])
    ),
  };
}
