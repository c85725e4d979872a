export const SOURCES = ['chatgpt', 'claude', 'gemini', 'local'] as const;
export type Source = (typeof SOURCES)[number];

export const SOURCE_LABELS: Record<Source, string> = {
  chatgpt: 'ChatGPT',
  claude: 'Claude',
  gemini: 'Gemini',
  local: 'Local',
};

/** How a missing model is shown, and the `model` filter value that selects it. */
export const UNKNOWN_MODEL = 'Unknown';

/**
 * Starts the `externalId` of a Gemini conversation that was grouped by time, for want of chat
 * links. The server lets linked conversations take over the turns of these.
 */
export const TIME_GROUP_ID_PREFIX = 'time-group:';
