export const cardImages = {};
