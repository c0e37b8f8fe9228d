export const billing = {
  trialUsed: 'This account has already had its free trial.',
  notForSale:
    'Premium cannot be bought on this server. Nothing was charged, and your plan is unchanged.',
};
