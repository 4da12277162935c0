import type { Language } from './language';

export const french: Language = {
  locales: ['fr'],
  phrases: {
    expiry:
      "expiration, expire, valable jusqu'au, valide jusqu'au, fin de validité, date de fin, échéance, limite de validité, prend fin, terme, fin de garantie",
    validity: 'valable, valide, validité, période, durée, garantie',
    until: "au, jusqu'au, jusqu'à",
    from: 'du, depuis, à compter du, à partir du, effet, début',
    filler: 'le',
    endOfMonth: 'fin',
    noExpiry: 'illimitée, sans limite de durée, sans limitation de durée, à vie',
    issue:
      'délivrance, délivré, délivrée, émission, émis, fait à, fait le, obtenue, obtenu, obtention, édité, établi',
    birth: 'naissance, né le, née le, né(e)',
    exam: 'examen, visite',
    next: 'prochain, prochaine',
    unrelated:
      'précédent, dernier, dernière, paiement, cotisation, prime, à régler, exigible, audiogramme',
    medical: 'médical, médicale, non contre-indication',
    insurance: 'assurance, assuré, assureur, responsabilité civile',
    licence: 'brevet, permis, qualification',
    flying: 'parapente, vol libre, pilote',
    tandem: 'biplace, passager',
    otherRating: 'moniteur, monoplace',
    class: 'classe',
    singlePilot: 'monopilote',
    number: 'numéro, n',
    certificate: 'certificat, attestation, carte',
    policy: 'contrat, police',
    member: 'adhérent, membre',
    otherNumber: 'SIREN, SIRET, ORIAS, RPPS, téléphone, sociétaire, CEDEX, remplace',
  },
};
