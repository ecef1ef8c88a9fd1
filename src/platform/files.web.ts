import type { Files } from '../ports/files';

/** Safari reads the address only after the person has allowed the download. */
const DOWNLOAD_GRACE_MS = 60_000;

function pickFile() {
  // No `accept`: a file that has lost its extension must still be offered.
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    document.body.appendChild(input).click();
  }).finally(() => input.remove());
}

export const deviceFiles: Files = {
  async save({ name, mimeType, contents }) {
    const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return 'saved';
  },

  async choose(read) {
    const file = await pickFile();
    return file ? read(file) : null;
  },

  clearCopies: async () => {},
};
