import { readFileSync } from 'node:fs';
import { button } from './controls';

export const VERSION_1 = readFileSync('test/fixtures/version-1.backup', 'utf8');

/** Presses a button that asks for a file, and gives it a `{ path }`, or contents under a bare name. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(
    file.path ?? {
      name: 'backup',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(file),
    },
  );
}

export async function download(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
