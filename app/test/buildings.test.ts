import { mapCounts } from '../../test/acceptance/finding';
import { addEstate } from '../../test/support/estate';
import { phoneTest } from './support/phone';

phoneTest(
  "a building's marker leads to its page, which can be saved",
  async ({ user, product }) => {
    const { unreviewed } = await addEstate(product);
    await mapCounts(product, 4);
    const reader = await product.member();
    await user.open('/map', { as: reader });
    await user.tap('4 places');
    await user.tap('Gül Sitesi A Blok');
    await user.seesLabel('Damp: 1 of 2 tenants');
    await user.sees('Dry on the top floor');

    await user.tap('Save to shortlist');
    await user.sees(/^Saved/);
    expect((await reader.call('listSavedBuildings')).items).toMatchObject([
      { id: unreviewed.buildingId },
    ]);
    await user.tap('Show on the map');
    await user.seesLabel('Where the place is');
  },
);
