import { expect } from '@playwright/test';
import { chooseArea } from '../acceptance/steps';
import { test } from './fixtures';

test('a browser that blocks site data can still search', async ({ page, user, product }) => {
  await product.addReview((await product.addPlace()).id);
  await page.addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB'])
      Object.defineProperty(window, name, {
        get() {
          throw new DOMException('Access is denied', 'SecurityError');
        },
      });
  });
  await user.open('/');
  await chooseArea(user);
  await user.seesLabel(/^Area: Caferağa/);
  await user.sees(/· 1\sreview$/);
});

test('without a clipboard, as on plain http, Share shows the link', async ({
  page,
  user,
  product,
}) => {
  const path = `/places/${(await product.addPlace()).id}`;
  await page.addInitScript(() => {
    delete Navigator.prototype.clipboard;
    delete Navigator.prototype.share;
  });
  const shown = [];
  page.on('dialog', (dialog) => {
    shown.push(dialog.defaultValue());
    return dialog.dismiss();
  });
  await user.open(path);
  await user.tap('Share');
  await expect.poll(() => shown).toEqual([product.url + path]);
});
