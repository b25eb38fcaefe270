import { button } from './testing/controls.ts';
import { editorAt, figures, gpxFile, importFile } from './testing/editor.ts';
import { expect, offlineReady, test } from './testing/fixtures.ts';

const CALENDAR_CODE = '**/month-*.js';

async function openCalendar(page) {
  await button(page, 'Add an entry').click();
  await page.getByRole('dialog').getByRole('button', { name: /\d{4}/ }).click();
}
const weekday = page =>
  page.getByRole('dialog').getByText('We', { exact: true });

test('a calendar whose code does not arrive offers Retry, and the form keeps its text', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), 'body');
  await page.route(CALENDAR_CODE, route => route.abort());
  await openCalendar(page);
  await page.getByLabel('Weight (kg)').fill('62');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute(CALENDAR_CODE);
  await button(page, 'Retry').click();
  await expect(weekday(page)).toBeVisible();
  await expect(page.getByLabel('Weight (kg)')).toHaveValue('62');
});

test('the GPX parser is there offline, though it was never used online', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), editorAt(), {
    serviceWorkers: 'allow',
  });
  await offlineReady(page);
  await server.stop();
  await page.context().setOffline(true);
  await importFile(page, gpxFile({ points: 300, stepM: 10 }));
  await expect(figures(page)).toHaveAccessibleName(/^Distance 2.99 km/);
});
