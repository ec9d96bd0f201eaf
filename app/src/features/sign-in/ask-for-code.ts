import { failedWith } from '../../data/failure';
import { currentLocale } from '../../i18n';
import type { Accounts } from '../../ports';

export interface AwaitedCode {
  email: string;
  codeLength: number;
  /** Past the cap on mails: the seconds until it lifts. */
  retryAfter?: number;
}

/** A stranger can fill the cap on mails, so it must not stop anyone: the last code sent still works. */
export async function askForCode(accounts: Accounts, email: string): Promise<AwaitedCode> {
  try {
    const { codeLength } = await accounts.requestCode(email, currentLocale());
    return { email, codeLength };
  } catch (error) {
    if (!failedWith(error, 'rate_limited') || !error.details.codeLength) throw error;
    return { email, codeLength: error.details.codeLength, retryAfter: error.details.retryAfter };
  }
}
