import { LOCALES } from '@rental/domain';
import { i18n } from '..';
import { account } from './account';
import { actions, log } from './actions';
import { building } from './building';
import { flags } from './flags';
import { owner } from './owner';
import { place } from './place';
import { queue } from './queue';
import { deciding, proof, review } from './review';
import { stats } from './stats';

const areas = {
  account,
  actions,
  building,
  deciding,
  flags,
  log,
  owner,
  place,
  proof,
  queue,
  review,
  stats,
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    moderation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };
  }
}

// A namespace of their own, so that these words load with the moderators' screens.
for (const [area, both] of Object.entries(areas))
  for (const locale of LOCALES)
    i18n.addResourceBundle(locale, 'moderation', { [area]: both[locale] });
