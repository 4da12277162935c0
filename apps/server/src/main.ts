#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json';
import { SETTINGS_HELP, StartError } from './settings';

const program = new Command(manifest.name)
  .description(`${manifest.description}.\nServes the API and the app until it is stopped.`)
  .version(manifest.version)
  .addHelpText('after', `\nSettings, read from the environment:\n${SETTINGS_HELP}`)
  .showHelpAfterError('Add --help to see the commands and settings.')
  .action(async () => (await import('./commands/serve')).serve());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
