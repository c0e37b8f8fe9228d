export const FRIEND_CODE_LENGTH = 8;

export type FriendCodeProblem = 'malformed' | 'own';

/** Case, spaces and dashes don't matter. */
export function bareFriendCode(typed: string): string {
  return typed.toUpperCase().replace(/[\s-]/g, '');
}

export function friendCodeProblem(
  typed: string,
  ownCode: string,
): FriendCodeProblem | null {
  const code = bareFriendCode(typed);
  if (code.length !== FRIEND_CODE_LENGTH || /[^0-9A-Z]/.test(code)) {
    return 'malformed';
  }
  return code === ownCode ? 'own' : null;
}
