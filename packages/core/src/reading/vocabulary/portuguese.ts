import type { Language } from './language';

export const portuguese: Language = {
  locales: ['pt'],
  numerals: { dois: 2, tres: 3 },
  phrases: {
    expiry:
      'válido até, válida até, data de validade, termo, expira, caducidade, termina, data de fim, fim da validade, vencimento, renovada até',
    validity: 'validade, vigência',
    until: 'até',
    from: 'de, início',
    filler: 'às, ao, dia, inclusive',
    noExpiry: 'vitalícia, sem validade',
    issue: 'emissão, emitida, emitido',
    birth: 'nascimento',
    exam: 'exame',
    next: 'próxima, próximo',
    insurance: 'segurado, seguradora, responsabilidade civil',
    policy: 'apólice',
    licence: 'licença',
    rating: 'qualificação, qualificações, averbamento',
    tandem: 'bilugar',
    otherRating: 'instrutor',
    firstAid: 'primeiros socorros',
    passport: 'passaporte',
    identityCard: 'cartão de cidadão, identidade, identificação',
    equipment: 'paraquedas de reserva, dobragem',
    otherPermit: 'carta de condução',
    certificate: 'atestado, declaração',
    card: 'cartão',
    unrelated:
      'pagamento, prémio, examinador, do médico, autorização, acreditação, carimbo, mediador, cartão de crédito, cartão bancário, cartão de pagamento, débito, fatura, proposta, desconto, promoção, preço, condições gerais, vacina',
    flying: 'voo livre',
    otherNumber: 'contribuinte',
    field: 'morada, nacionalidade, limitações, assinatura',
    plain: 'deste, desta, da, dados',
  },
};
