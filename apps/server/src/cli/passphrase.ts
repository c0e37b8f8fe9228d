import ask from '@inquirer/password';
import { OperatorError } from '../db/operatorError';

const MIN_LENGTH = 12;
const TOO_SHORT = `The passphrase needs at least ${MIN_LENGTH} characters.`;

/** From the environment, or else asked at a terminal. Empty when there is none. */
export async function givenPassphrase(message: string): Promise<string> {
  const { BACKUP_PASSPHRASE } = process.env;
  if (BACKUP_PASSPHRASE !== undefined) return BACKUP_PASSPHRASE;
  if (!process.stdin.isTTY || !process.stderr.isTTY) return '';
  return ask({ message, mask: true }, { output: process.stderr }).catch(() => {
    throw new OperatorError('Cancelled. Nothing was changed.');
  });
}

export async function newPassphrase(): Promise<string> {
  const passphrase = await givenPassphrase(
    'Passphrase for the server key in this backup (empty leaves the key out):',
  );
  if (!passphrase) return '';
  if (passphrase.length < MIN_LENGTH) throw new OperatorError(TOO_SHORT);
  if ((await givenPassphrase('Once more:')) === passphrase) return passphrase;
  throw new OperatorError('The passphrases differ. Nothing was written.');
}
