export const personality = {};
