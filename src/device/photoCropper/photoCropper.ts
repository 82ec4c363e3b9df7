export const photoCropper = {};
