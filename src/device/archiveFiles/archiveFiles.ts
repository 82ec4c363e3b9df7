export const archiveFiles = {};
