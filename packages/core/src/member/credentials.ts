export const PASSWORD_MIN_LENGTH = 10;
export const PASSWORD_MAX_LENGTH = 200;

const MIN_DISTINCT_CHARACTERS = 5;
const MIN_UNPREDICTABLE_CHARACTERS = 5;
const RUN_LENGTH = 4;
const KEYBOARD_RUNS =
  '01234567890 09876543210 abcdefghijklmnopqrstuvwxyz qwertyuiop asdfghjkl zxcvbnm 1q2w3e4r5t6y 1qaz2wsx3edc';
const COMMON_WORDS =
  /p[a@]ssw[o0]rd|contrase[nñ]a|letmein|welcome|iloveyou|changeme|football|baseball|sunshine|princess|superman|monkey|dragon|finance|habit|admin/g;

export type PasswordProblem = 'tooShort' | 'tooLong' | 'guessable';

export function isEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}

export function passwordProblem(
  password: string,
  email: string,
): PasswordProblem | null {
  if (password.length < PASSWORD_MIN_LENGTH) return 'tooShort';
  if (password.length > PASSWORD_MAX_LENGTH) return 'tooLong';
  const typed = password.toLowerCase();
  const isGuessable =
    new Set(typed).size < MIN_DISTINCT_CHARACTERS ||
    unpredictablePart(typed, email).length < MIN_UNPREDICTABLE_CHARACTERS;
  return isGuessable ? 'guessable' : null;
}

/** What is left without the member's own address, common words and runs of keys. */
function unpredictablePart(typed: string, email: string): string {
  const address = email.trim().toLowerCase();
  const [mailbox = ''] = address.split('@');
  const rest = [address, mailbox]
    .filter((own) => own.length >= RUN_LENGTH)
    .reduce((text, own) => text.split(own).join(''), typed)
    .replace(COMMON_WORDS, '');
  const kept = rest.split('');
  for (let start = 0; start + RUN_LENGTH <= rest.length; start++) {
    const end = start + RUN_LENGTH;
    if (KEYBOARD_RUNS.includes(rest.slice(start, end))) {
      kept.fill('', start, end);
    }
  }
  return kept.join('');
}
