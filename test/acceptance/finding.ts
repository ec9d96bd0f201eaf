import { aPlace, CAFERAGA } from '../support/samples';
import { chooseArea, chooseType, FIRST_STEP, pickDistrict } from './steps';

const [lat, lon] = [39.9199, 32.8543];
const ANKARA_CENTRE = { city: 'Ankara', county: 'Çankaya', neighbourhood: 'Kızılay', lat, lon };

export async function addStreet(product, doors) {
  const member = await product.member();
  for (let door = doors; door >= 1; door--)
    await member.call('createPlace', aPlace({ addressText: `Örnek Sk. No:${door}` }));
}

/** Clusters follow a change within moments, not at once. */
export async function mapCounts(product, total) {
  for (;;) {
    const { clusters, places } = await product.visitor.call('getMap', {
      bbox: '25,35,45,43',
      zoom: 5,
    });
    if (clusters.reduce((sum, { count }) => sum + count, places.length) === total) return;
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
}

export async function reachPin(user, product, ports) {
  await user.open('/add', { as: await product.member(), ports });
  await user.type('Address', 'Bilinmeyen Sk. 4');
  await pickDistrict(user);
  await user.seesLabel('The pin');
}

/** Each driver also supplies a `map`, for what a person does to the map and its permission. */
export function findingChecks(test, expect) {
  test('11. Location denied', async ({ user, product, map }) => {
    await product.addPlace(ANKARA_CENTRE);
    await mapCounts(product, 1);
    await user.open('/');
    await chooseArea(user, ['Ankara']);
    await user.tap('Map');
    await map.findsCentred('Home, New');
    await map.pan();
    await map.findsCentred('Home, New', false);

    await user.seesLabel('Locate me');
    await map.denyLocation();
    await user.tap('Locate me');
    await user.seesNoLabel('Locate me');
    await map.findsCentred('Home, New');
  });

  test('Locate me centres the map on the person', async ({ user, map }) => {
    await map.allowLocation({ latitude: 38.46, longitude: 27.1 });
    await user.open('/map');
    await user.tap('Locate me');
    await map.findsCentred('You are here');
  });

  test('the map starts on Turkey, follows the filters, and leads to places', async ({
    user,
    product,
  }) => {
    const office = await product.addPlace({
      ...ANKARA_CENTRE,
      type: 'office',
      addressText: 'Ofis Sk. No:2',
    });
    await product.addReview(office.id, { overall: 5 });
    for (const unit of ['1', '2']) await product.addPlace({ unit });
    await mapCounts(product, 3);
    await user.open('/map');
    await user.tap('2 places');
    await user.sees('2 places here');
    await user.sees('Örnek Sk. No:12, D:1');
    await user.sees('Örnek Sk. No:12, D:2');
    await user.tap('Close');

    await chooseType(user, 'Office');
    await user.seesNoLabel('2 places');
    await user.tap('Office, 5.0 out of 5');
    await user.tap(/^Ofis Sk\. No:2/);
    await user.seesLabel('Overall: 5.0 out of 5');
  });

  test('a cluster parts when it is tapped', async ({ user, product }) => {
    await product.addPlace({ ...ANKARA_CENTRE, lon: lon - 0.015 });
    await product.addPlace({ ...ANKARA_CENTRE, lon: lon + 0.015, type: 'office' });
    await mapCounts(product, 2);
    await user.open('/');
    await chooseArea(user, ['Ankara']);
    await user.tap('Map');
    await user.tap('2 places');
    await user.seesLabel('Home, New');
    await user.seesLabel('Office, New');
  });

  test('the address box finds places and suggests districts', async ({ user, product }) => {
    await product.addPlace({ addressText: 'Ihlamur Sk. No:12' });
    await product.addPlace({
      addressText: 'Uzak Sk. No:3',
      county: 'Şişli',
      neighbourhood: 'Teşvikiye',
    });
    await user.open('/');
    await user.sees('Uzak Sk. No:3');
    await user.type('Search by address', 'ihlamur sk 12');
    await user.seesNo('Uzak Sk. No:3');
    await user.sees('Ihlamur Sk. No:12');

    await user.type('Search by address', 'sisli');
    await user.tap('Şişli, İstanbul');
    await user.seesLabel('Area: Şişli, İstanbul');
    await user.findsValue('Search by address', '');
    await user.sees('Uzak Sk. No:3');
    await user.seesNo('Ihlamur Sk. No:12');
  });

  test('an address that is not found carries over to Add place', async ({ user, product }) => {
    await user.open('/', { as: await product.member() });
    await user.type('Search by address', 'Bilinmeyen Sk. 4 Moda');
    await user.tap('Add this place');
    await user.findsValue('Address', 'Bilinmeyen Sk. No:4');
    await user.seesLabel('Neighbourhood: Caferağa');
    await user.sees(/^We only know the area/);
    await user.tap('List it without a review');
    await user.tap('List it');
    await user.sees('Be the first to review');
    const { items } = await product.visitor.call('searchPlaces');
    expect(items).toMatchObject([{ ...CAFERAGA, approximate: true }]);
  });

  test('a hastily typed address gets a clean title, shown before it is saved', async ({
    user,
    product,
  }) => {
    await user.open('/add', { as: await product.member() });
    await user.type('Address', 'moda cad no 12 daire 3 kadıköy istanbul');
    await user.seesLabel('County: Kadıköy');
    await user.findsValue('Unit (optional)', '3');
    await pickDistrict(user);
    await user.sees('Will be shown as “Moda Cd. No:12, D:3”');
    await user.tap(/^Confirm/);
    await user.sees(FIRST_STEP);
    await user.sees('Moda Cd. No:12, D:3');
  });

  test('an ad is labelled, and goes for good when it is reported', async ({ user, product }) => {
    await addStreet(product, 8);
    await user.open('/');
    await user.sees('Ad');
    await user.sees('Review a place you rented');
    await user.tap('Report this ad');
    await user.tap('Not relevant');
    await user.sees('Thank you. You will not see this ad again.');

    await user.open('/');
    await user.tap(/^Ad\. Rental Reviews\. Get verified/);
    await user.seesLabel(/^Language/);
  });
}
