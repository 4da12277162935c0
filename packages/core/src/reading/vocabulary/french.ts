import type { Language } from './language';

export const french: Language = {
  locales: ['fr'],
  phrases: {
    expiry:
      "expiration, expire, valable jusqu'au, valide jusqu'au, fin de validité, date de fin, échéance, limite de validité, prend fin, terme, fin de garantie, cesse, cessera, cesseront, prendra fin, prennent fin, se termine, s'achève, expirant, à renouveler avant, péremption, caduc, caduque",
    validity: 'valable, valide, validité, période, durée, garantie',
    until: "au, jusqu'au, jusqu'à",
    from: 'du, depuis, à compter du, à partir du, effet, début, dès le',
    filler: 'le, la date du',
    endOfMonth: 'fin',
    noExpiry: 'illimitée, sans limite de durée, sans limitation de durée, à vie',
    issue:
      'délivrance, délivré, délivrée, émission, émis, fait à, fait le, obtenue, obtenu, obtention, édité, établi',
    birth: 'naissance, né le, née le, né(e)',
    exam: 'examen, visite',
    next: 'prochain, prochaine',
    unrelated:
      'précédent, dernier, dernière, paiement, cotisation, prime, à régler, exigible, audiogramme, ancien, résiliation, résilier, préavis, prélevé',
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
    otherPaper: 'bon cadeau, rapport de contrôle, fiche de révision, porosité, forfait, télécabine',
    notApplicable: 'sans objet, S/O, néant, non applicable',
  },
};
