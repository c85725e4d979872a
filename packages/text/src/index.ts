export { cleanText, isUnspaced, leading } from './characters';
export { findMarks } from './hits';
export { matchConversation } from './match-conversation';
export type { ConversationMatch, ConversationText } from './match-conversation';
export { parseQuery, PHRASE_WORDS } from './query';
export type { Query, QueryWord, Range, Term } from './query';
export { cutSnippet } from './snippet';
export { tokenize, TOKENIZER_VERSION } from './tokenize';
