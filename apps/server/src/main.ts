#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json';
import { runCommand } from './commands/process';
import { readSettings, SETTINGS_HELP } from './settings';

// A command loads the server only when it runs, so that --help and a wrong setting answer at once.
const program = new Command(manifest.name)
  .description(`${manifest.description}.\nServes the API and the app until it is stopped.`)
  .version(manifest.version)
  .addHelpText('after', `\nSettings, read from the environment:\n${SETTINGS_HELP}`)
  .showHelpAfterError('Add --help to see the commands and settings.')
  .action(async () => {
    const settings = readSettings(process.env);
    const { openServices } = await import('./services');
    const { serve } = await import('./commands/serve');
    await serve(await openServices(settings));
  });

program
  .command('plan')
  .description("Set the day on which an account's plan ends")
  .argument('<email>', "the account's e-mail address")
  .requiredOption('--until <date>', 'the last day of the plan, as YYYY-MM-DD')
  .action(async (email: string, { until }: { until: string }) =>
    (await import('./commands/plan')).setPlan(email, until),
  );

program
  .command('skip-numbers')
  .description('After a restore: skip the invoice numbers that may have been given out since')
  .argument('<count>', 'how many numbers to leave out')
  .option('--issuer <name>', "only for this pilot's e-mail address, or this operator's name")
  .action(async (count: string, { issuer }: { issuer?: string }) =>
    (await import('./commands/numbers')).skipNumbersCommand(count, issuer),
  );

program
  .command('forget-scans')
  .description('After the secret is lost: delete the scans that the present one cannot open')
  .action(async () => (await import('./commands/scans')).forgetScans());

await runCommand(() => program.parseAsync());
