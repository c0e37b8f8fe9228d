import { FRIEND_CODE_LENGTH } from '@finance-habit/core/personality';

export const friends = {
  malformed: `A friend code has ${FRIEND_CODE_LENGTH} letters and digits.`,
  own: 'That is your own code. Enter your friend’s.',
  unknown: 'Nobody has that code. Check it with your friend.',
  tooMany: (most: number) =>
    `You have ${most} friends and requests. Remove one to add another.`,
};
