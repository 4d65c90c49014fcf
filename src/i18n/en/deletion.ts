export const deletion = {};
