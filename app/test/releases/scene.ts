import { upload } from '../../../server/test/support/files';
import { photo } from '../../../test/support/picked-files';

/** What a server holds when a phone is recorded or opened. A recording has `names` in place of values. */
export async function setScene(product) {
  const place = await product.addPlace();
  const reviewed = await product.addPlace({ addressText: 'Lale Sk. No:7' });
  const { id, author } = await product.addReview(reviewed.id, { tenancyEnd: '2024-03' });
  await upload({ id, author }, 'Photo', (await photo()).buffer);
  const [review] = (await author.call('listMyReviews')).items;
  const earlierUser = await product.member();
  const [ad] = (await product.visitor.call('listAds', { locale: 'en' })).items;

  const names = {
    ACCOUNT_ID: author.user.id,
    ACCESS_TOKEN: author.accessToken,
    REFRESH_TOKEN: author.refreshToken,
    PLACE_ID: place.id,
    BUILDING_ID: reviewed.buildingId,
    REVIEWED_ID: reviewed.id,
    REVIEW_ID: review.id,
    PHOTO_ID: review.photos[0].id,
    AD_ID: ad.id,
    ENDED_SESSION_ID: JSON.parse(Buffer.from(earlierUser.accessToken.split('.')[1], 'base64url'))
      .sid,
  };
  return { names, place, review, author, earlierUser };
}
