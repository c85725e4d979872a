import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  ExportRefusal,
  IMPORTER_IDS,
  planImport,
  type ExportPart,
  type ExportPlan,
  type ImporterId,
} from '@aforesaid/importers';
import { Argument, program } from 'commander';
import { withDiskFile } from './disk-file';

function chooseParts(plan: ExportPlan, ownerId: string | undefined): ExportPart[] {
  if (plan.type === 'ready') return plan.parts;
  const choices = plan.owners
    .map(({ id, part, sampleTitles }) => `  ${id} (${part.total}): ${sampleTitles.join('; ')}`)
    .join('\n');
  if (ownerId === undefined) {
    console.error(`Showing the chats of several people. Choose one with --owner:\n${choices}`);
    return plan.owners.map(owner => owner.part);
  }
  const chosen = plan.owners.find(owner => owner.id === ownerId);
  if (!chosen) throw new ExportRefusal('The file has no such owner. It has:', choices);
  return [chosen.part];
}

async function* jsonLines(parts: ExportPart[]): AsyncGenerator<string> {
  for (const part of parts) {
    if (part.warning) console.error(part.warning);
    for await (const outcome of part.read()) {
      if (outcome.type === 'conversation') yield `${JSON.stringify(outcome.conversation)}\n`;
      if (outcome.type === 'failed') console.error(`Failed: ${outcome.title}. ${outcome.reason}`);
    }
  }
}

function inspect(source: ImporterId, path: string, options: { owner?: string }): Promise<void> {
  // npm runs scripts in the project's root, wherever it was called from.
  return withDiskFile(resolve(process.env.INIT_CWD ?? '', path), async file => {
    const parts = chooseParts(await planImport(source, file), options.owner);
    await pipeline(jsonLines(parts), process.stdout);
  });
}

function report(error: NodeJS.ErrnoException): void {
  const readerHasLeft = error.code === 'EPIPE';
  if (readerHasLeft) return;
  console.error(error.message);
  if (error instanceof ExportRefusal && error.advice) console.error(error.advice);
  process.exitCode = 1;
}

await program
  .name('npm run -s inspect --')
  .description('Prints what an import would upload, one conversation a line, as JSON.')
  .addArgument(new Argument('<source>', 'whose export it is').choices(IMPORTER_IDS))
  .argument('<file>', 'the export, zipped or not')
  .option('--owner <id>', "whose chats to print, if the file holds several people's")
  .action(inspect)
  .parseAsync()
  .catch(report);
