import { isDay } from '@finance-habit/core/calendar';
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../../package.json';
import { OperatorError } from '../db/operatorError';
import type { InspectOptions } from './inspect';
import type { SendOptions } from './send';
import type { ServeOptions } from './serve';

const DEFAULT_PORT = 4310;
const ASKS_A_QUESTION = 2;
const STORAGE_HELP = `
Environment:
  DATA_DIR           folder for the database and key (default: your user's data folder)
  DATABASE_URL       use this PostgreSQL database in place of the SQLite file
  KEY_FILE           the server key's file (default: server.key in DATA_DIR)
  SERVER_KEY         the server key itself, in base64
  BACKUP_PASSPHRASE  puts the key in a backup, and takes it out again`;

function checked(
  isValid: (text: string) => boolean,
  advice: string,
): (text: string) => string {
  return (text) => {
    if (isValid(text)) return text;
    throw new InvalidArgumentError(advice);
  };
}

const isPort = (text: string): boolean =>
  /^\d+$/.test(text) && Number(text) < 65_536;
const isCount = (text: string): boolean => /^[1-9]\d*$/.test(text);
const isCurrency = (text: string): boolean => /^[A-Z]{3}$/.test(text);

// Each command is imported when it runs, so that `inspect` does not pay for loading the server.
const program = new Command('finance-habit')
  .description('A spending compass and habit coach.')
  .version(version)
  .addHelpText('after', STORAGE_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .addOption(
    new Option('--host <address>', 'address to listen on')
      .env('HOST')
      .default('127.0.0.1'),
  )
  .addOption(
    new Option('--port <number>', 'port to listen on')
      .env('PORT')
      .default(DEFAULT_PORT)
      .argParser((text) => Number(checked(isPort, 'Use 0 to 65535.')(text))),
  )
  .option('--local-billing', 'grant Premium without payment, for development')
  .action(async (options: ServeOptions) =>
    (await import('./serve')).serve(options),
  );

program
  .command('inspect')
  .description('print what statement files would show, storing nothing')
  .argument(
    '<file...>',
    'FILE, FILE@checking, FILE@savings, FILE@credit or FILE@auto',
  )
  .option(
    '--today <day>',
    'it is that day, and later rows are ignored',
    checked(isDay, 'Write a day as YYYY-MM-DD.'),
  )
  .option(
    '--currency <code>',
    'for files that name none',
    (text) =>
      checked(isCurrency, 'Use a code such as USD.')(text.toUpperCase()),
    'USD',
  )
  .addOption(
    new Option('--date-order <order>', 'for ambiguous dates').choices([
      'dmy',
      'mdy',
    ]),
  )
  .addOption(
    new Option('--outflow <sign>', 'how money out is written').choices([
      'negative',
      'positive',
    ]),
  )
  .option('--password <text>', 'for locked PDFs')
  .option('--encoding <name>', 'the code page of text that is not Unicode')
  .option(
    '--goal <json>',
    'a goal to coach toward (repeatable)',
    (json, goals: string[] = []) => [...goals, json],
  )
  .option(
    '--answer <merchant=answer>',
    'own, investing, oneOff, income or a category (repeatable)',
    (text, answers: string[] = []) => [...answers, text],
  )
  .option('--days', 'also replay every day with only what was known then')
  .option(
    '--every <days>',
    'with --days: rows arrive this many days apart, as uploads do',
    (text) => Number(checked(isCount, 'Use a whole number above 0.')(text)),
  )
  .option('--accept', 'with --days, take each step that a card offers')
  .action(async (files: string[], options: InspectOptions) => {
    const { inspect } = await import('./inspect');
    const { OpenQuestion } = await import('./inspect/files');
    try {
      console.log(JSON.stringify(await inspect(files, options)));
    } catch (error) {
      if (!(error instanceof OpenQuestion)) throw error;
      console.log(JSON.stringify({ question: error.message }));
      process.exitCode = ASKS_A_QUESTION;
    }
  });

program
  .command('send')
  .description('send statements to a server, with the key in UPLOAD_KEY')
  .argument('[file...]')
  .requiredOption('--server <url>', 'such as https://money.example')
  .option('--watch <folder>', 'also send each statement that lands there')
  .action(async (files: string[], options: SendOptions) =>
    (await import('./send')).send(files, options),
  );

const maintenance = (): Promise<typeof import('./maintenance')> =>
  import('./maintenance');

program
  .command('backup')
  .description('write all data to a file, even while serving')
  .argument('<file>')
  .action(async (file: string) => (await maintenance()).backUpTo(file));

program
  .command('restore')
  .description('fill an empty database, SQLite or PostgreSQL, from a backup')
  .argument('<file>')
  .action(async (file: string) => (await maintenance()).restoreFrom(file));

program
  .command('rotate-key')
  .description('move to a new server key, with every server stopped')
  .argument('<file>', 'the new key, which is made when the file is missing')
  .action(async (file: string) => (await maintenance()).rotateKeyTo(file));

try {
  await program.parseAsync();
} catch (error) {
  // A missing file or a database that is down has a code, and needs no stack.
  const hasKnownCause =
    error instanceof OperatorError ||
    (error instanceof Error && 'code' in error);
  console.error(hasKnownCause ? error.message || String(error) : error);
  process.exit(1);
}
