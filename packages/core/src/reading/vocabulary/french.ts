import type { Language } from './language';

export const french: Language = {
  locales: ['fr'],
  numerals: { un: 1, une: 1, deux: 2, trois: 3, quatre: 4, cinq: 5, douze: 12 },
  phrases: {
    expiry:
      "expiration, expire, valable jusqu'au, valide jusqu'au, fin de validité, date de fin, échéance, limite de validité, prend fin, terme, fin de garantie, cesse, cessera, cesseront, prendra fin, prennent fin, se termine, s'achève, expirant, à renouveler avant, péremption, caduc, caduque, date limite, fin des garanties, fin de couverture, fin du contrat, fin d'effet, apte jusqu'au, prorogé jusqu'au, prorogée jusqu'au, dernier jour de validité, valable au, fin",
    validity:
      'valable, valide, validité, période, durée, garantie, en vigueur, acquise, acquises, couvert, court',
    until: "au, jusqu'au, jusqu'à",
    from: 'du, depuis, à compter du, à partir du, effet, début, dès le, valable du, valide du',
    filler: 'le, la date du, à, minuit, midi, heures, h, inclus',
    endOfMonth: 'fin',
    noExpiry:
      "illimitée, sans limite de durée, sans limitation de durée, à vie, sans limite, sans date d'expiration, permanente, indéterminée, illimité",
    notApplicable: 'sans objet, S/O, néant, non applicable',
    issue:
      'délivrance, délivré, délivrée, émission, émis, fait à, fait le, obtenue, obtenu, obtention, édité, établi, réussi, imprimé, signé, souscrit, plié, effectué, validé le, validées le',
    birth: 'naissance, né le, née le, né(e)',
    exam: 'examen, visite, contrôle, formation, stage, examiné',
    next: 'prochain, prochaine, recyclage, à refaire, au plus tard, rendez-vous, à prévoir',
    medical: 'médical, médicale, non contre-indication, aptitude, apte',
    class: 'classe',
    singlePilot: 'monopilote',
    insurance: 'assurance, assuré, assureur, responsabilité civile',
    policy: 'contrat, police, conditions particulières',
    cover: 'garantie, garanties, couverture, couvert',
    licence: 'brevet',
    rating: 'qualification, qualif, emport',
    tandem: 'biplace, passager',
    otherRating: 'moniteur, monoplace, treuil, instructeur, paramoteur',
    member: 'adhérent, membre, adhésion',
    firstAid: 'premiers secours, secourisme, secouriste, PSC',
    radio: 'radiotéléphonie, radiotéléphoniste',
    passport: 'passeport',
    identityCard: "identité, carte d'identité, CNI",
    equipment:
      'parachute de secours, pliage, repliage, révision, sellette, voile, aile, matériel, rapport de contrôle',
    otherPermit:
      'permis de conduire, titre de séjour, carte professionnelle, autorisation, rapatriement',
    certificate: 'certificat, attestation',
    card: 'carte',
    unrelated:
      'précédent, dernier, dernière, paiement, cotisation, prime, à régler, exigible, audiogramme, ancien, résiliation, résilier, préavis, prélevé, précédente, ancienne, antérieur, remplace, médecin, docteur, examinateur, praticien, agrément, agréé, cabinet, cachet, courtier, intermédiaire, carte bancaire, carte de crédit, carte de paiement, CB, prélèvement, mandat, règlement, payer, facture, offre, devis, remise, réduction, tarif, prix, conditions générales, formulaire, recours, rétractation, vaccination, ordonnance, lunettes, ophtalmologique, linguistique, bon de, parrainage',
    otherPaper: 'bon cadeau, forfait, télécabine',
    flying: 'parapente, vol libre, pilote, vol, vols',
    number: 'numéro, n',
    otherNumber: 'SIREN, SIRET, ORIAS, RPPS, téléphone, sociétaire, CEDEX, remplace',
    field:
      'nom, prénom, titulaire, adresse, nationalité, état, pays, observations, lieu, niveau, catégorie, intitulé',
    plain:
      'ce, cet, cette, ces, la, les, des, de, est, sont, reste, demeure, sera, elle, il, votre, vos, présent, présente, actuel, actuelle, nouveau, nouvelle, pour, et, jour, informations, renseignements, particulières, aérienne',
  },
};
