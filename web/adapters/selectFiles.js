/** Opens the file dialog. Resolves to an empty array when it is cancelled. */
export function selectFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...inputProperties,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
