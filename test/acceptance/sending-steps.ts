import { inspect } from '../support/picked-files';

export const OFFLINE = /^Offline\./;
export const SAVED_AS_DRAFT = /your review is saved as a draft/;

export const reviewsOf = async (author) => (await author.call('listMyReviews')).items;

/** Each review's photos in order, as their widths. */
export const photoWidthsOf = async (author) =>
  (await reviewsOf(author)).map(({ photos }) => photos.map(({ width }) => width));

export const inspectServed = async ({ url }) =>
  inspect(Buffer.from(await (await fetch(url)).arrayBuffer()));

export async function submit(user) {
  await user.tap('Submit');
  await user.seesNo('Your ratings');
  await user.sees('1 review');
}

export const moderatorOf = (product) => product.member({ email: 'moderator@rental.test' });
