import type { PushRequest } from '@aforesaid/contract';

export const TOOLS = ['LM Studio', 'Open WebUI', 'curl'] as const;
export type Tool = (typeof TOOLS)[number];

export const SHELLS = ['macOS or Linux', 'Windows'] as const;
export type Shell = (typeof SHELLS)[number];

interface Target {
  /** Checked by `serverAddressSchema` or given by the browser, so it holds no quote. */
  server: string;
  key: string;
}

export interface Recipe {
  title: string;
  command: string;
  hint: string;
}

interface Dialect {
  terminal: string;
  runConnector(server: string, secrets: Record<string, string>, args: string): string;
  push(target: Target, json: string): string;
}

const DIALECTS: Record<Shell, Dialect> = {
  'macOS or Linux': {
    terminal: 'a terminal',
    runConnector: (server, secrets, args) =>
      [
        `curl -fsSO '${server}/connector.mjs' &&`,
        ...Object.entries(secrets).map(([name, value]) => `${name}='${value}' \\`),
        `node connector.mjs ${args}`,
      ].join('\n'),
    push: ({ server, key }, json) =>
      [
        `curl '${server}/push'`,
        `-H 'Authorization: Bearer ${key}'`,
        `-H 'Content-Type: application/json'`,
        `-d '${json}'`,
      ].join(' \\\n  '),
  },
  Windows: {
    terminal: 'PowerShell',
    runConnector: (server, secrets, args) =>
      [
        `curl.exe -fsSO '${server}/connector.mjs'`,
        ...Object.entries(secrets).map(([name, value]) => `$env:${name} = '${value}'`),
        `node connector.mjs ${args}`,
      ].join('\n'),
    push: ({ server, key }, json) =>
      [
        `Invoke-RestMethod '${server}/push' -Method Post`,
        `-Headers @{ Authorization = 'Bearer ${key}' }`,
        `-ContentType 'application/json; charset=utf-8'`,
        `-Body '${json}'`,
      ].join(' `\n  '),
  },
};

const FIRST_PUSH: PushRequest = {
  conversations: [
    {
      externalId: 'first-push',
      title: 'My first push',
      model: 'qwen3-32b',
      messages: [
        { role: 'user', content: 'Is this saved?' },
        { role: 'assistant', content: 'It is now.' },
      ],
    },
  ],
};

/** A command that works as pasted, key included. */
export function recipeFor(tool: Tool, shell: Shell, { server, key }: Target): Recipe {
  const { terminal, runConnector, push } = DIALECTS[shell];
  switch (tool) {
    case 'LM Studio':
      return {
        title: 'Command',
        command: runConnector(server, { AFORESAID_KEY: key }, `lm-studio --server '${server}'`),
        hint: `Paste it into ${terminal} on the computer that runs LM Studio. It needs Node 20 or newer. Add --watch to keep sending new chats.`,
      };
    case 'Open WebUI':
      return {
        title: 'Command',
        command: runConnector(
          server,
          { AFORESAID_KEY: key, OPEN_WEBUI_KEY: 'sk-your-key' },
          `open-webui --server '${server}' --url 'http://localhost:3000'`
        ),
        hint: `Put in your Open WebUI's address and its key (Settings, Account, API keys), then run it in ${terminal}. It needs Node 20 or newer.`,
      };
    case 'curl':
      return {
        title: 'Request',
        command: push({ server, key }, JSON.stringify(FIRST_PUSH)),
        hint: `Paste it into ${terminal} to add one chat. Send the same externalId again to update a chat as it grows.`,
      };
  }
}
