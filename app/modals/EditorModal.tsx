const EditorModal = (): null => null;

export default EditorModal;
