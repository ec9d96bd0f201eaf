import { moderatorOf } from '../../test/acceptance/moderation-steps';
import { ANSWER, owning } from '../../test/support/owning';
import { pdf } from '../../test/support/picked-files';
import { phoneTest } from './support/phone';

phoneTest('a manager claims a building and answers a review there', async ({ user, product }) => {
  const { id: placeId, buildingId } = await product.addPlace();
  await product.addReview(placeId);
  const manager = await product.member();
  await user.open(`/owner?buildingId=${buildingId}`, { as: manager });
  await user.pick('Choose a PDF and send it', [pdf(1)]);
  await user.sees('Being checked');

  const [claim] = (await manager.call('listMyClaims')).items;
  await owning({ member: () => moderatorOf(product) }).decide('Claim', claim, 'accept_claim');
  await user.open(`/places/${placeId}`, { as: manager });
  await user.tap('Answer');
  await user.type('Your answer', ANSWER);
  await user.tap('Send answer');
  await user.sees('The management’s answer');
  await user.sees('Waiting for a moderator');
});
