import type { PreviewApp } from './support/previewApp';
import { expect, test } from './support/test';

function getWidget({ page }: PreviewApp, size: 'Small' | 'Medium', colorScheme = 'light') {
  return page.getByLabel(`${size} widget, ${colorScheme}`);
}

async function launchWithMetformin(app: PreviewApp) {
  await app.launch({ fixture: 'subscribed' });
  await app.pressButton('Add your first medicine');
  await app.getField('Name').fill('Metformin');
  for (const name of ['Twice', 'Save', 'Back']) await app.pressButton(name);
}

test('acceptance check 3: after Take on Today, both widgets show the dose as taken', async ({ app }) => {
  await launchWithMetformin(app);
  await expect(getWidget(app, 'Small')).toHaveText(/Next dose08:00Metformin0 of 2 taken/);

  await app.pressButton('Take Metformin, 08:00');
  await expect(app.getText('1/2')).toBeVisible();
  await expect(app.getText(/^Taken at 07:0\d$/)).toBeVisible();
  for (const colorScheme of ['light', 'dark']) {
    await expect(getWidget(app, 'Small', colorScheme)).toHaveText(/Next dose20:00Metformin1 of 2 taken/);
    await expect(getWidget(app, 'Medium', colorScheme)).toHaveText(/1 of 2 taken.*08:00✓ Taken.*20:00Take$/);
  }
});

test('acceptance check 4: a dose taken on the medium widget has the source widget in the app', async ({
  app,
}) => {
  await launchWithMetformin(app);
  const mediumWidget = getWidget(app, 'Medium');
  await app.withDevPanel(() =>
    mediumWidget.getByRole('button', { name: 'Take Metformin, 20:00' }).dblclick(),
  );
  await expect(mediumWidget).toHaveText(/1 of 2 taken.*08:00Take.*20:00✓ Taken$/);

  await app.reload();
  await expect(app.getText(/^Taken at 07:0\d from the widget$/)).toBeVisible();
  await expect(app.getButton('Undo Metformin, 20:00')).toBeVisible();
  await expect(app.getText('1/2')).toBeVisible();

  await app.withDevPanel(() => mediumWidget.getByRole('button', { name: 'Take Metformin, 08:00' }).click());
  await expect(getWidget(app, 'Small')).toHaveText(/All done for todayNext: 08:00 tomorrow2 of 2 taken/);
});
