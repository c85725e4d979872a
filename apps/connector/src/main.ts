import { Command } from 'commander';

await new Command('connector.mjs')
  .description('Sends your local-model chats to your Aforesaid archive.')
  .parseAsync();
