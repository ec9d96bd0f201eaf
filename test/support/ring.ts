export const stars = (count) => ({
  overall: count,
  owner: count,
  building: count,
  location: count,
  fees: count,
});

export const PRAISE =
  'The owner is the kindest person in town, the flat is warm and dry, and the rent is far below what it is worth.';

/** Six new accounts praise a flat, and three of them report its two real tenants out of sight. */
export async function addRing({ addPlace, addReview }) {
  const place = await addPlace({ addressText: 'Halka Sk. No:6', unit: '4' });
  const honest = [];
  for (const year of [2018, 2020]) {
    const tenancy = { tenancyStart: `${year}-01`, tenancyEnd: `${year + 1}-12` };
    honest.push(await addReview(place.id, { ...stars(1), ...tenancy, title: `Damp in ${year}` }));
  }
  const fakes = [];
  for (let number = 1; number <= 6; number++) {
    const fields = { ...stars(5), title: `Perfect ${number}`, body: PRAISE };
    fakes.push(await addReview(place.id, fields));
  }
  for (const { author } of fakes.slice(0, 3))
    for (const { id } of honest) await author.call('reportReview', { id, reason: 'false' });
  return { place, honest, fakes };
}
