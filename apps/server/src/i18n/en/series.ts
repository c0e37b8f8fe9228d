export const series = {
  notACharge:
    'Choose a posted payment to a named payee, in your main currency.',
  planned: 'That payment is already in Planning.',
  stopped:
    'That payment has not come again at that interval. Choose a more recent one, or a longer interval.',
  tooMany: (most: number): string =>
    `You can add up to ${most} recurring payments. Remove one to add another.`,
};
