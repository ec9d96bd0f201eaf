export const ROLES = ['user', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const LOCALES = ['tr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** Shared by everyone who has not chosen a name, so that it links no two reviews. */
export const DEFAULT_DISPLAY_NAME = 'Kiracı';

/** Stands on a deleted account's reviews until they are purged. */
export const FORMER_USER_NAME = 'Former user';

/** Of the community rules. Raise it when they ask something new, so that acceptance is noted again. */
export const RULES_VERSION = 1;

/** The plain spelling of an address. Addresses that share one reach the same person. */
export function mailboxOf(email: string): string {
  const [tagged = '', host] = email.toLowerCase().split('@');
  const name = tagged.replace(/\+.*/, '');
  const isGmail = host === 'gmail.com' || host === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${host}`;
}
