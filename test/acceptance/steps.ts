import { BODY, CAFERAGA } from '../support/samples';

export const RATINGS = { Overall: 4, Owner: 5, Building: 3, Location: 2, Fees: 1 };

export async function pickDistrict(user, { city, county, neighbourhood } = CAFERAGA) {
  for (const [level, name] of [
    [/^City: /, city],
    [/^County: /, county],
    [/^Neighbourhood: /, neighbourhood],
  ]) {
    await user.tap(level);
    await user.type('Type to filter', name);
    await user.tap(name);
  }
}

/** Sets the location control of Search and Map, which may stop at a city. */
export async function chooseArea(user, names = ['İstanbul', 'Kadıköy', 'Caferağa']) {
  await user.tap(/^Area: /);
  await user.tap(/^City: /);
  for (const name of names) {
    await user.type('Type to filter', name);
    await user.tap(new RegExp(`^${name}(, \\d+ reviews?)?$`));
  }
  if (names.length < 3) await user.tap(`Show all of ${names.at(-1)}`);
}

export async function chooseType(user, type) {
  await user.tap(/^Type: /);
  await user.tap(type);
}

/** Goes through the Sign in screen, which must be open. */
export async function enterCode(user, product, email) {
  await user.type('E-mail address', email);
  await user.tap('Send code');
  await user.type('6-digit code', await product.codeFor(email));
}

export async function pickMonth(user, field, year, month) {
  await user.tap(new RegExp(`^${field}: `));
  await user.tap(String(year));
  await user.tap(month);
}

export const FIRST_STEP = 'What was renting here like?';

export const goToStep = (user, number) => user.tap(new RegExp(`^Step ${number}: `));

/** As a current tenant. It ends on the last step. */
export async function fillReview(user, { body = BODY } = {}) {
  for (const [name, stars] of Object.entries(RATINGS)) await user.rate(name, stars);
  await user.tap('Next');
  await pickMonth(user, 'Tenancy start', 2022, 'March');
  await user.tap('I still rent here');
  await user.tap('Next');
  await user.type('Title', 'A fair deal');
  await user.type('Your review', body);
}

/** Opens Write review on a new place, signed in as a new member. */
export async function startWriting(user, product) {
  const place = await product.addPlace();
  const author = await product.member();
  await user.open(`/places/${place.id}`, { as: author });
  await user.tap('Write review');
  return { place, author };
}
