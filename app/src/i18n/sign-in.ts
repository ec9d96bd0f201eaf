import { texts } from './texts';

export const signIn = texts(
  {
    title: 'Sign in',
    heading: 'No password needed',
    lead: 'We will e-mail you a code. Nobody else sees your address: not owners, not moderators.',
    promises: {
      code: 'No password: we e-mail you a code.',
      unseen: 'Owners, readers and moderators never see your e-mail address.',
      later: 'Still renting there? Write now and publish later.',
    },
    promptTitle: 'Tell the next tenant',
    orEmail: 'or with your e-mail',
    email: 'E-mail address',
    sendCode: 'Send code',
    checkMail: 'Check your e-mail',
    sentTo: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    capped:
      'Too many codes were asked for. Use the last one that we sent to {{email}}, or ask again in {{minutes}} min.',
    useLast: 'Use the last code that we sent.',
    tooManyGuesses: 'Too many attempts. Ask for a new code.',
    code: '{{codeLength}}-digit code',
    verify: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherAddress: 'Use another address',
  },
  {
    title: 'Giriş yap',
    heading: 'Şifreye gerek yok',
    lead: 'E-postanıza bir kod göndereceğiz. Adresinizi ne mülk sahipleri ne de moderatörler görür.',
    promises: {
      code: 'Şifre yok: e-postanıza bir kod göndeririz.',
      unseen: 'E-posta adresinizi mülk sahipleri, okurlar ve moderatörler görmez.',
      later: 'Hâlâ kiracı mısınız? Şimdi yazın, taşınınca yayımlayın.',
    },
    promptTitle: 'Sonraki kiracıya anlatın',
    orEmail: 'ya da e-postanızla',
    email: 'E-posta adresi',
    sendCode: 'Kod gönder',
    checkMail: 'E-postanızı kontrol edin',
    sentTo: '{{email}} adresine bir kod gönderdik. Kod {{minutes}} dakika geçerli.',
    capped:
      'Çok fazla kod istendi. {{email}} adresine gönderdiğimiz son kodu kullanın ya da {{minutes}} dakika sonra yenisini isteyin.',
    useLast: 'Gönderdiğimiz son kodu kullanın.',
    tooManyGuesses: 'Çok fazla deneme yapıldı. Yeni kod isteyin.',
    code: '{{codeLength}} haneli kod',
    verify: 'Devam et',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod gönderildi.',
    otherAddress: 'Başka adres kullan',
  },
);
