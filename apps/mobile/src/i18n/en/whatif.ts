export const whatif = {};
