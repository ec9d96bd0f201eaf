import { texts } from '../texts';

export const owner = texts(
  {
    own: 'This concerns you, so a colleague decides.',
    document: 'Document',
    documents: { owner: 'Title deed', manager: 'Minutes or contract that appoint the manager' },
    year: 'Year on the deed',
    yearHint:
      'Check it against the deed. Tenancies that ended in an earlier year are marked “previous owner”. Clear it if the deed does not cover the whole of this place.',
    others: 'Already accepted here',
    othersHint: 'If the property or its management has changed hands, revoke the earlier claim.',
    answerHint:
      'An answer must not let anyone work out who the tenant is: no name, job, family, dates or exact rent.',
    personalData:
      'It seems to hold a phone number, an e-mail address, an IBAN or an identity number.',
  },
  {
    own: 'Bu konunun tarafısınız; kararı başka bir moderatör verir.',
    document: 'Belge',
    documents: { owner: 'Tapu', manager: 'Yöneticiyi atayan karar ya da sözleşme' },
    year: 'Tapudaki edinme yılı',
    yearHint:
      'Tapuyla karşılaştırın. Bu yıldan önce biten kiracılıklar “önceki mülk sahibi” olarak işaretlenir. Tapu bu yerin tamamını kapsamıyorsa boş bırakın.',
    others: 'Burada daha önce onaylananlar',
    othersHint: 'Mülk ya da yönetim el değiştirdiyse öncekinin yetkisini geri alın.',
    answerHint:
      'Yanıt kiracının kim olduğunu belli etmemeli: ad, meslek, aile, tarih ya da tam kira tutarı geçmemeli.',
    personalData: 'Telefon, e-posta, IBAN ya da kimlik numarası içeriyor olabilir.',
  },
);
