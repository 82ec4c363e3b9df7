/** `onKey` says whether it used the key. Returns the function that stops watching. */
export const watchKeys = (onKey: (key: string) => boolean): (() => void) => {
  const handleKey = (event: KeyboardEvent): void => {
    // Shortcuts are the browser's, and an open dialog has the keys to itself.
    const isModified = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (isModified || document.querySelector('[aria-modal]')) return;
    if (onKey(event.key)) event.preventDefault();
  };
  document.addEventListener('keydown', handleKey);
  return () => document.removeEventListener('keydown', handleKey);
};
