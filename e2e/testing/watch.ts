import { expect } from './fixtures.ts';

/** The smallest Wear OS screen. */
export const DIAL = { width: 192, height: 192 };

export const codeOn = watch => watch.getByText(/^\d{4} \d{4}$/).innerText();

/** The watch's page in a browser of its own, paired with the account. */
export async function openPairedWatch(open, account, options = {}) {
  const watch = await open(null, 'watch', { viewport: DIAL, ...options });
  await account.call('POST', '/me/watches', { code: await codeOn(watch) });
  await expect(
    watch.getByRole('heading', { name: account.user.nickname }),
  ).toBeVisible();
  return watch;
}
