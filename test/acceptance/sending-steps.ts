import { inspect } from '../support/picked-files';

export const OFFLINE = /^Offline\./;
export const SAVED_AS_DRAFT = /your review is saved as a draft/;

export const reviewsOf = async (author) => (await author.call('listMyReviews')).items;

/** Each review's photos in order, as their widths. */
export const photoWidthsOf = async (author) =>
  (await reviewsOf(author)).map(({ photos }) => photos.map(({ width }) => width));

export const inspectServed = async ({ url }) =>
  inspect(Buffer.from(await (await fetch(url)).arrayBuffer()));

export const PUBLISHED = 'Your review is published';

/** Sends a place's first review, and goes on to read it. */
export async function submit(user) {
  await user.tap('Submit');
  await user.tap('See my review');
  await user.sees('1 review');
}

export const EDIT_SAVED = 'Your changes are saved.';

export const moderatorOf = (product) => product.member({ email: 'moderator@rental.test' });
