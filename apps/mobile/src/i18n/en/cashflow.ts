export const cashflow = {};
