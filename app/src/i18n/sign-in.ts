import { texts } from './texts';

export const signIn = texts(
  {
    title: 'Sign in',
    heading: 'No password needed',
    lead: 'We will e-mail you a code. Nobody else sees your address: not owners, not moderators.',
    promptTitle: 'Tell the next tenant',
    email: 'E-mail address',
    sendCode: 'Send code',
    checkMail: 'Check your e-mail',
    sentTo: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    code: '6-digit code',
    verify: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherAddress: 'Use another address',
  },
  {
    title: 'Giriş yap',
    heading: 'Şifreye gerek yok',
    lead: 'E-postanıza bir kod göndereceğiz. Adresinizi ne mülk sahipleri ne de moderatörler görür.',
    promptTitle: 'Sonraki kiracıya anlatın',
    email: 'E-posta adresi',
    sendCode: 'Kod gönder',
    checkMail: 'E-postanızı kontrol edin',
    sentTo: '{{email}} adresine bir kod gönderdik. Kod {{minutes}} dakika geçerli.',
    code: '6 haneli kod',
    verify: 'Devam et',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod gönderildi.',
    otherAddress: 'Başka adres kullan',
  },
);
