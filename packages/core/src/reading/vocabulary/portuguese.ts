import type { Language } from './language';

export const portuguese: Language = {
  locales: ['pt'],
  phrases: {
    expiry: 'válido até, válida até, data de validade, termo, expira, caducidade',
    validity: 'validade, vigência',
    until: 'até',
    from: 'de, início',
    noExpiry: 'vitalícia, sem validade',
    issue: 'emissão, emitida, emitido',
    birth: 'nascimento',
    exam: 'exame',
    unrelated: 'pagamento, prémio',
    insurance: 'segurado, seguradora, responsabilidade civil',
    licence: 'licença',
    flying: 'voo livre',
    tandem: 'bilugar',
    certificate: 'cartão, atestado',
    policy: 'apólice',
    otherNumber: 'contribuinte',
  },
};
