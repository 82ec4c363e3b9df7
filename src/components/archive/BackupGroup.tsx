const BackupGroup = (): null => null;

export default BackupGroup;
