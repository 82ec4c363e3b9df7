export const NO_COMPRESSION = 0;
