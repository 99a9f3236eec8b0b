import type { PreviewApp } from './previewApp';

export async function openMedicine(app: PreviewApp, name: string) {
  await app.openTab('Medicines');
  await app.pressButton(new RegExp(`^${name}`));
}

export async function selectRadio(app: PreviewApp, name: string) {
  await app.screen.getByRole('radio', { name, exact: true }).click();
}

/** Changes one time in the open medicine form. */
export async function changeTime(app: PreviewApp, oldTime: string, newTime: string) {
  await app.pressButton(new RegExp(`^${oldTime}`));
  await app.getField('Time').fill(newTime);
  await app.pressButton('Done');
}
