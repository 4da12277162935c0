import type { Language } from './language';

export const turkish: Language = {
  locales: ['tr'],
  phrases: {
    expiry: 'geçerlilik tarihi, son geçerlilik, bitiş',
    validity: 'geçerlilik',
    from: 'başlangıç, başlama',
    noExpiry: 'süresiz',
    issue: 'veriliş, düzenleme, tanzim',
    birth: 'doğum',
    exam: 'muayene',
    next: 'sonraki',
    unrelated: 'önceki, ödeme',
    medical: 'sağlık',
    insurance: 'sigorta',
    licence: 'lisans',
    flying: 'yamaç paraşütü',
    class: 'sınıf',
    number: 'numarası',
    certificate: 'sertifika',
    policy: 'poliçe',
    otherNumber: 'kimlik',
  },
};
