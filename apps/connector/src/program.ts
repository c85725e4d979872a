import { serverAddressSchema } from '@aforesaid/contract';
import { Command, CommanderError, InvalidArgumentError, Option } from 'commander';
import type { ChatSource } from './chat-source';
import { ConnectorError, errorCode } from './errors';
import type { Host } from './host';
import { createDirectorySource } from './lm-studio/directory-source';
import { findChatFolder } from './lm-studio/find-chat-folder';
import { parseWebUiAddress } from './open-webui/address';
import { apiSource } from './open-webui/api-source';
import { exportSource } from './open-webui/export-source';
import { runSync } from './run';
import { openSentLog } from './sent-log';
import { createTerminal } from './terminal';

interface SyncOptions {
  server: string;
  watch: boolean;
  dryRun: boolean;
}

interface WebUiOptions {
  url?: string;
  file?: string;
  user?: string;
}

const KEYS = {
  AFORESAID_KEY: 'a key from Import > Local sources in Aforesaid',
  OPEN_WEBUI_KEY: 'your API key from Settings > Account in Open WebUI',
};

function readKey({ env }: Host, name: keyof typeof KEYS): string {
  // Windows' `set` keeps the quotes and spaces that people type around a value.
  const key = env[name]?.trim().replace(/^(["'])(.*)\1$/, '$2') ?? '';
  if (/^[!-~]+$/.test(key)) return key;
  throw new ConnectorError(`Set the environment variable ${name} to ${KEYS[name]}.`);
}

function parseServer(typed: string): string {
  const { data, error } = serverAddressSchema.safeParse(typed);
  if (error) throw new InvalidArgumentError(error.issues[0]?.message ?? '');
  return data;
}

function webUiSource(host: Host, { url, file, user }: WebUiOptions): ChatSource {
  if (url) return apiSource({ url, key: readKey(host, 'OPEN_WEBUI_KEY') });
  if (file) return exportSource(file, user);
  throw new ConnectorError('Say where the chats are, with --url or --file.');
}

async function syncSource(
  host: Host,
  tool: string,
  source: ChatSource,
  options: SyncOptions
): Promise<boolean> {
  const { server, watch: isWatching, dryRun: isDryRun } = options;
  const key = isDryRun && !host.env.AFORESAID_KEY ? '' : readKey(host, 'AFORESAID_KEY');
  const terminal = createTerminal(host);
  const waitForRateLimit = (seconds: number): Promise<void> => {
    terminal.progress(`Waiting ${seconds} s for the archive's rate limit…`);
    return host.wait(seconds);
  };
  const archive = { server, key, waitForRateLimit };
  const sentLog = openSentLog({ homeDir: host.homeDir, tool, server, key });
  return runSync({ source, archive, sentLog, terminal, isWatching, isDryRun, wait: host.wait });
}

function syncCommand(program: Command, tool: string): Command {
  return program
    .command(tool)
    .requiredOption('--server <url>', "your archive's address", parseServer)
    .option('--watch', 'keep running, and send chats as they change', false)
    .option('--dry-run', 'list what would be sent, and send nothing', false);
}

function createProgram(host: Host, onEnd: (sentAll: boolean) => void): Command {
  const keyHelp = Object.entries(KEYS).map(([name, meaning]) => `  ${name.padEnd(16)}${meaning}`);
  const program = new Command('node connector.mjs')
    .description('Sends your local-model chats to your Aforesaid archive.')
    .addHelpText('afterAll', `\nEnvironment:\n${keyHelp.join('\n')}`)
    .configureOutput({
      writeOut: text => host.stdout.write(text),
      writeErr: text => host.stderr.write(text),
    })
    .exitOverride();

  syncCommand(program, 'lm-studio')
    .description("Send the chats in LM Studio's folder.")
    .option('--dir <path>', "the chats' folder, if it isn't found by itself")
    .action(async (options: SyncOptions & { dir?: string }) => {
      const directory = options.dir ?? (await findChatFolder(host.homeDir));
      onEnd(await syncSource(host, 'lm-studio', createDirectorySource(directory, host), options));
    });

  syncCommand(program, 'open-webui')
    .description('Send your chats from Open WebUI, or from one of its exports.')
    .option('--url <url>', "Open WebUI's address", parseWebUiAddress)
    .addOption(new Option('--file <export>', 'an exported .json file').conflicts('url'))
    .addOption(
      new Option('--user <id>', "whose chats to send from an admin's export").conflicts('url')
    )
    .action(async (options: SyncOptions & WebUiOptions) => {
      onEnd(await syncSource(host, 'open-webui', webUiSource(host, options), options));
    });
  return program;
}

/** Resolves to the exit code. */
export async function runProgram(args: string[], host: Host): Promise<number> {
  let exitCode = 0;
  try {
    const program = createProgram(host, sentAll => (exitCode = sentAll ? 0 : 1));
    await program.parseAsync(args, { from: 'user' });
    return exitCode;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const { warn } = createTerminal(host);
    if (error instanceof ConnectorError) [error.message, ...error.details].forEach(warn);
    else if (error instanceof Error && errorCode(error)) warn(error.message);
    else throw error;
    return 1;
  }
}
