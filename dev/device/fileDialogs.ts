/** Resolves to undefined when the user cancels the browser's file chooser. */
export const chooseFile = (accept = ''): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const handleClose = (): void => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });

export const downloadBlob = (
  blob: Blob,
  fileName: string,
  mimeType: string,
): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blob], {type: mimeType}));
  link.download = fileName;
  link.click();
};
