import { MINUTE, SIGN_IN_CODE, type Locale } from '@rental/domain';
import type { Mail } from '../../infra/mail';

const MINUTES = SIGN_IN_CODE.lifetime / MINUTE;

export const CODE_MAIL: Record<Locale, (code: string) => Omit<Mail, 'to'>> = {
  tr: (code) => ({
    subject: 'Kiracı Yorumları giriş kodunuz',
    text: `Giriş kodunuz: ${code}\n\nKod ${MINUTES} dakika geçerlidir; kimseyle paylaşmayın. Bu kodu siz istemediyseniz bir şey yapmanız gerekmez.`,
  }),
  en: (code) => ({
    subject: 'Your Rental Reviews sign-in code',
    text: `Your sign-in code: ${code}\n\nIt works for ${MINUTES} minutes; share it with nobody. If you did not ask for it, there is nothing to do.`,
  }),
};
