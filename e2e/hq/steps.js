import { readFile } from 'node:fs/promises';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Presses the button that asks for a file, and chooses one that holds `text`. */
export async function chooseFile(page, buttonName, name, text) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Presses the button that saves a file, and gives the file's `name` and `text`. */
export async function download(page, buttonName) {
  const downloading = page.waitForEvent('download');
  await button(page, buttonName).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}
