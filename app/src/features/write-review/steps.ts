import { RATING_NAMES, type RatingName } from '@rental/domain';
import { i18n } from '../../i18n';

export const STEPS = ['ratings', 'facts', 'story'] as const;
export type Step = (typeof STEPS)[number];

export function stepOf(field: string): Step {
  if (RATING_NAMES.includes(field as RatingName)) return 'ratings';
  return ['title', 'body', 'publishMonth'].includes(field) ? 'story' : 'facts';
}

export const fieldName = (field: string): string =>
  i18n.t([`write.fields.${field}`, `ratings.${field}.name`, `facts.${field.split('.')[1]}.name`], {
    defaultValue: field,
  });
