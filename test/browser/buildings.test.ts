import { moderatorOf } from '../acceptance/moderation-steps';
import { enterCode } from '../acceptance/steps';
import { addEstate } from '../support/estate';
import { expect, expectAccessible, test } from './fixtures';

test("a flat without reviews leads to its building's and its estate's", async ({
  user,
  product,
  page,
}) => {
  const { unreviewed } = await addEstate(product);
  await user.open(`/places/${unreviewed.id}`);
  await user.sees('D:14 · 1 review');
  await user.seesLabel('Damp: 1 of 2 tenants');
  await expectAccessible(page);

  await user.tap('Building page');
  await user.tap(/^Gül Sitesi Estate/);
  await user.sees('The newer block');
  await user.sees('₺3,200');
  await expectAccessible(page);
  await user.tap('All that tenants reported');
  await user.sees('No pests');
  await page.setViewportSize({ width: 1280, height: 800 });
  await user.tap('Damp (1)');
  await user.sees('Mould every winter');
  await user.seesNo('The newer block');
  await expectAccessible(page);

  await user.tap(/B Blok 1 review$/);
  await user.tap('D:7 5.0');
  await user.sees('Gül Sitesi B Blok, D:7');
});

test('an estate has a link with a preview, and once saved it joins the account at sign-in', async ({
  user,
  product,
  page,
}) => {
  const { estate } = await addEstate(product);
  await user.open(`/buildings/${estate.id}`);
  await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', /^Gül Sitesi, /);
  await user.tap('Save to shortlist');
  await user.sees('Saved. Your shortlist is in Profile.');

  await page.route('**/api/**', (route) => route.abort());
  await user.open('/shortlist');
  await user.tap(/^Gül Sitesi/);
  await user.sees('The newer block');
  await page.unrouteAll();

  await user.open('/shortlist');
  await user.tap(/^Hear of new reviews/);
  await enterCode(user, product, 'reader@rental.test');
  await user.seesNo('Hear of new reviews');
  await user.sees('2 blocks · 3 reviews from 3 flats');
  const reader = await product.member({ email: 'reader@rental.test' });
  await expect
    .poll(() => reader.call('listSavedBuildings'))
    .toMatchObject({ items: [{ id: estate.id }] });
});

test('a moderator moves a place, joins two buildings, names one and undoes the join', async ({
  user,
  product,
  page,
}) => {
  const corner = await product.addPlace({ addressText: 'Köşe Cd. No:1' });
  const side = await product.addPlace({ addressText: 'Yan Sk. No:2', lat: 41 });
  const stray = await product.addPlace({ addressText: 'Arka Sk. No:3', unit: '4' });
  await user.open(`/moderation/places/${stray.id}`, { as: await moderatorOf(product) });
  await user.tap('Move to another building');
  await user.tap(/^Köşe Cd. No:1: 0 m/);
  await user.tap('Save');
  await user.tap('Köşe Cd. No:1: A moderator moved it here.');

  await user.type('Link to another building', `${product.url}/buildings/${corner.buildingId}`);
  await user.sees(/That link leads to this same one/);
  await user.type('Link to another building', `${product.url}/buildings/${side.buildingId}`);
  await user.tap(/^Yan Sk. No:2/);
  await user.findsEnabled('Join');
  await expectAccessible(page);
  await user.tap('Join');
  await user.findsValue('Link to another building', '');
  await user.tap('Rename');
  await user.type('Name', 'Köşe Han');
  await user.tap('Save');
  await user.sees('Name changed');
  await expectAccessible(page);

  await user.open(`/buildings/${side.buildingId}`);
  await user.sees('Köşe Han');
  await user.findsEnabled('D:4 New');

  await user.open(`/moderation/buildings/${corner.buildingId}`);
  await user.tap('Yan Sk. No:2');
  await user.tap('Undo the join');
  await user.seesNo('Joined to it');
  await user.open(`/buildings/${side.buildingId}`);
  await user.sees('Yan Sk. No:2');
  await user.seesNo('Köşe Han');
});
