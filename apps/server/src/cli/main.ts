import { isDay } from '@finance-habit/core/calendar';
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../../package.json';
import { OperatorError } from '../db/operatorError';
import type { InspectOptions } from './inspect';
import type { ServeOptions } from './serve';

const DEFAULT_PORT = 4310;
const ASKS_A_QUESTION = 2;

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
const isCurrency = (text: string): boolean => /^[A-Z]{3}$/.test(text);

// Each command is imported when it runs, so that `inspect` does not pay for loading the server.
const program = new Command('finance-habit')
  .description('A spending compass and habit coach.')
  .version(version);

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
  .argument('<file...>', 'FILE, FILE@checking, FILE@savings or FILE@credit')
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
  .option(
    '--goal <json>',
    'a goal to coach toward (repeatable)',
    (json, goals: string[] = []) => [...goals, json],
  )
  .option('--days', 'also replay every day with only what was known then')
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

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
