export const continuous = {};
