import { chooseArea } from '../acceptance/steps';
import { expect, expectAccessible, test } from './fixtures';

async function twoNeighbourhoods(product) {
  const place = await product.addPlace({ addressText: 'Yakın Sk. No:1' });
  await product.addReview(place.id);
  await product.addPlace({ addressText: 'Uzak Sk. No:3', neighbourhood: 'Göztepe' });
  await expect
    .poll(async () => (await product.visitor.call('countDistrictReviews', {})).items)
    .toHaveLength(1);
}

test('links lead down from the country to a place and up again, and the URL follows', async ({
  user,
  product,
  page,
}) => {
  await twoNeighbourhoods(product);
  async function follow(name, path) {
    await expect(user.control(name)).toHaveAttribute('href', path);
    await user.tap(name);
    await expect(page).toHaveURL(product.url + path);
  }
  await user.open('/');
  await follow('İstanbul (1)', '/city/istanbul');
  await follow('Kadıköy (1)', '/city/istanbul/kadikoy');
  await expectAccessible(page);
  await follow('Compare neighbourhoods', '/districts/istanbul/kadikoy?type=home');
  await page.goBack();
  await follow('Caferağa (1)', '/city/istanbul/kadikoy/caferaga');
  await user.seesNo('Uzak Sk. No:3');
  await user.tap(/^Yakın Sk\. No:1/);
  await follow('Kadıköy', '/city/istanbul/kadikoy');
  await user.sees('Uzak Sk. No:3');

  await chooseArea(user, ['İstanbul', 'Kadıköy', 'Göztepe']);
  await expect(page).toHaveURL(`${product.url}/city/istanbul/kadikoy/goztepe`);
  await user.tap('Map');
  await expect(page).toHaveURL(/\/map\?city=istanbul&county=kadikoy&neighbourhood=goztepe$/);
  await page.goBack();
  await expect(page).toHaveURL(`${product.url}/city/istanbul/kadikoy/goztepe`);
  await user.tap(/^Area: /);
  await user.tap(/^City: /);
  await user.tap('Show all of Turkey');
  await expect(page).toHaveURL(`${product.url}/`);
});

test('a link asks only for its own district, whichever was open before', async ({
  user,
  product,
  page,
}) => {
  await twoNeighbourhoods(product);
  await user.open('/city/istanbul/kadikoy/goztepe');
  await user.sees('Uzak Sk. No:3');
  await page.goto(`${product.url}/icon.svg`);

  const asked = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith('/v1/places')) asked.add(searchParams.get('neighbourhood'));
  });
  await user.open('/?city=İstanbul&county=Kadıköy&neighbourhood=Caferağa');
  await user.sees('Yakın Sk. No:1');
  await expect(page).toHaveURL(`${product.url}/city/istanbul/kadikoy/caferaga`);
  await user.type('Search by address', 'yakın');
  await expect.poll(() => [...asked]).toEqual(['Caferağa']);

  await user.open('/districts/İstanbul/Kadıköy');
  await user.sees('1. Caferağa');
});

test('a district that is not on the list is not found, and no dead end', async ({
  user,
  product,
  page,
}) => {
  for (const [path, wayOut] of [
    ['/city/istanbul/kadikoy/atlantis', 'Go to Search'],
    ['/city/atlantis', 'Search'],
    ['/districts/istanbul/cankaya', 'Go to Search'],
  ]) {
    await user.open(path);
    await user.sees('Page not found');
    await expect(page).toHaveURL(product.url + path);
    await user.tap(wayOut);
    await user.seesLabel('Area: All of Turkey');
    await expect(page).toHaveURL(`${product.url}/`);
  }
});
