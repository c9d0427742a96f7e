/** Resolves to `null` when the user closes the browser's file chooser. */
export function chooseFile(mimeType: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeType;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
