export const dayMap = {};
