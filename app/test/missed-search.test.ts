import { Share } from 'react-native';
import { addEstate } from '../../test/support/estate';
import { phoneTest } from './support/phone';

phoneTest(
  'a block without reviews can be followed, asked about and viewed',
  async ({ user, product }) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const shared = (text) =>
      expect(share).toHaveBeenLastCalledWith({ message: expect.stringContaining(text) });
    await addEstate(product);
    const reader = await product.member();
    await user.open('/', { as: reader });
    await user.type('Search by address', 'gül sitesi c blok');
    await user.sees('In the same estate');

    await user.tap(/^Tell me when it is reviewed/);
    await user.sees(/^We will tell you/);
    expect((await reader.call('listSavedAddresses')).items).toMatchObject([
      { addressText: 'Gül Sitesi C Blok', county: 'Kadıköy' },
    ]);

    await user.tap(/^Ask a former tenant/);
    shared(`/add?address=${encodeURIComponent('Gül Sitesi C Blok, Caferağa, Kadıköy, İstanbul')}`);

    await user.goOffline();
    await user.tap(/^Have the walls been insulated/);
    await user.sees('1 / 9');
    await user.tap('Share the list');
    shared('☑ Have the walls been insulated against damp?');
  },
);
