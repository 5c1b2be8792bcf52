#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../package.json';
import { backup } from './commands/backup';
import { newSetupCode, newSignInCode } from './commands/codes';
import { restore } from './commands/restore';
import { webRoot } from './paths';
import { readSettings } from './settings';

const settings = () => readSettings(process.env);

const program = new Command('employee-leave')
  .description('The server of Employee Leave.')
  .version(version)
  .addHelpText(
    'after',
    `
Settings, as environment variables:
  HOST          address to listen on (127.0.0.1)
  PORT          port to listen on (8080)
  DATA_DIR      folder of the embedded database (./data)
  DATABASE_URL  PostgreSQL, in place of the embedded database
  TRUST_PROXY   on, a number of proxies, or their addresses (off)`,
  );

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  // Loaded here, since the other commands have no use for the HTTP server.
  .action(async () => (await import('./commands/serve')).serve(settings(), webRoot));

program
  .command('setup-code')
  .description('print a new code for creating an organisation')
  .action(async () => console.log(await newSetupCode(settings())));

program
  .command('code <email>')
  .description("print a new one-time sign-in code, which resets the user's password")
  .action(async (email: string) => console.log(await newSignInCode(settings(), email)));

program
  .command('backup <file>')
  .description('write a consistent copy of either database to a new file, even while serving')
  .action(async (file: string) => console.log(await backup(settings(), file)));

program
  .command('restore <file>')
  .description('load a backup into either database, all or nothing; stop the server first')
  .option('--replace', 'replace existing data, after saving it in DATA_DIR')
  .action(async (file: string, options: { replace?: boolean }) =>
    console.log(await restore(settings(), file, options)),
  );

program.parseAsync().catch((error: unknown) => {
  program.error(error instanceof Error ? error.message : String(error));
});
