import type { Language } from './language';

export const portuguese: Language = {
  locales: ['pt'],
  numerals: { dois: 2, tres: 3 },
  phrases: {
    expiry:
      'válido até, válida até, data de validade, termo, expira, caducidade, termina, data de fim, fim da validade, vencimento, renovada até, caduca, cessa, vence, data de expiração, data de termo, fim, em vigor até, válidos até, revalidar até, renovar até',
    validity: 'validade, vigência, válido, válida, período, duração, em vigor, vigora',
    until: 'até, a',
    from: 'de, início',
    filler: 'às, ao, dia, inclusive',
    noExpiry: 'vitalícia, sem validade',
    issue: 'emissão, emitida, emitido, concedida, obtida, realizado, realizada',
    birth: 'nascimento',
    exam: 'exame',
    next: 'próxima, próximo',
    insurance: 'segurado, seguradora, responsabilidade civil, seguro',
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
    certificate: 'atestado, declaração, certificado',
    card: 'cartão',
    unrelated:
      'pagamento, prémio, examinador, do médico, autorização, acreditação, carimbo, mediador, cartão de crédito, cartão bancário, cartão de pagamento, débito, fatura, proposta, desconto, promoção, preço, condições gerais, vacina',
    flying: 'voo livre',
    otherNumber: 'contribuinte',
    field: 'morada, nacionalidade, limitações, assinatura, nome, titular',
    plain:
      'deste, desta, da, dados, data, o, a, os, as, do, este, esta, presente, é, se, encontra, mantém, para, e, sua, seu',
    medical: 'médico, médica, aptidão',
    cover: 'cobertura',
    member: 'sócio, clube',
    number: 'número, n',
  },
};
