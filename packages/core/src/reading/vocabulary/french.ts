import type { Language } from './language';

export const french: Language = {
  locales: ['fr'],
  numerals: { un: 1, une: 1, deux: 2, trois: 3, quatre: 4, cinq: 5, douze: 12 },
  phrases: {
    expiry:
      "expiration, expire, valable jusqu'au, valide jusqu'au, fin de validité, date de fin, échéance, limite de validité, prend fin, terme, fin de garantie, cesse, cessera, cesseront, prendra fin, prennent fin, se termine, s'achève, expirant, à renouveler avant, péremption, caduc, caduque, date limite, fin des garanties, fin de couverture, fin du contrat, fin d'effet, apte jusqu'au, prorogé jusqu'au, prorogée jusqu'au, dernier jour de validité, valable au, fin, date d'expiration, expirera, expirent, expirée le, échoit, échu le, arrive à échéance, vient à échéance, date de péremption, périmé le, valables jusqu'au, valides jusqu'au, validité jusqu'au, en vigueur jusqu'au, couvert jusqu'au, assuré jusqu'au, garanti jusqu'au, acquise jusqu'au, renouvelée jusqu'au, renouvelé jusqu'au, prolongé jusqu'au, prolongée jusqu'au, cessent, cessation, se terminent, se terminera, s'achèvent, s'éteint, à renouveler le, renouvellement avant, à proroger avant, à revalider avant, dernier jour, dernier jour de garantie, fin de période, fin de l'assurance, fin de la couverture",
    validity:
      "valable, valide, validité, période, durée, garantie, en vigueur, acquise, acquises, couvert, court, valables, valides, vaut, s'applique, s'appliquent, s'exerce, produit ses effets, accordée, accordées, courent, couvre, saison, prorogée, prorogé, prolongée, renouvelée, année d'assurance, exercice",
    until: "au, jusqu'au, jusqu'à",
    from: "du, depuis, à compter du, à partir du, effet, début, dès le, valable du, valide du, débute, commence, prend effet, prennent effet, prise d'effet, entrée en vigueur",
    filler:
      'le, la date du, à, minuit, midi, heures, h, inclus, y compris, incluse, au soir, heure, 24h',
    endOfMonth: 'fin, la fin de, fin du mois',
    noExpiry:
      "illimitée, sans limite de durée, sans limitation de durée, à vie, sans limite, sans date d'expiration, permanente, indéterminée, illimité, sans échéance, n'expire pas, durée illimitée, sans limitation, définitif, définitive, jusqu'à révocation",
    notApplicable: 'sans objet, S/O, néant, non applicable',
    issue:
      'délivrance, délivré, délivrée, émission, émis, fait à, fait le, obtenue, obtenu, obtention, édité, établi, réussi, imprimé, signé, souscrit, plié, effectué, validé le, validées le, décerné, attribué, attribuée, établie, éditée, émise, souscription, signature le, acquis le, passée le, suivie le, réalisé, réalisée, effectuée, contrôlé le, inscription',
    birth: 'naissance, né le, née le, né(e)',
    exam: 'examen, visite, contrôle, formation, stage, examiné, consultation, examinée, épreuve, épreuves',
    next: 'prochain, prochaine, recyclage, à refaire, au plus tard, rendez-vous, à prévoir, avant le',
    medical:
      'médical, médicale, non contre-indication, aptitude, apte, médicaux, aéromédical, santé, contre-indication',
    class: 'classe',
    singlePilot: 'monopilote',
    insurance:
      'assurance, assuré, assureur, responsabilité civile, assurée, assurances, RC, souscripteur, mutuelle',
    policy: 'contrat, police, conditions particulières',
    cover: 'garantie, garanties, couverture, couvert',
    licence: 'brevet, licence, carte de pilote, titre de pilote, licencié',
    rating: 'qualification, qualif, emport, qualifications, habilitation, mention, privilèges',
    tandem: 'biplace, passager, biplaceur, passagers',
    otherRating: 'moniteur, monoplace, treuil, instructeur, paramoteur',
    member: 'adhérent, membre, adhésion, club, sociétariat, carte de membre',
    firstAid:
      'premiers secours, secourisme, secouriste, PSC, PSC1, AFPS, SST, sauveteur, samaritains',
    radio: 'radiotéléphonie, radiotéléphoniste',
    passport: 'passeport',
    identityCard: "identité, carte d'identité, CNI, carte d'étudiant, pièce d'identité",
    equipment:
      'parachute de secours, pliage, repliage, révision, sellette, voile, aile, matériel, rapport de contrôle, secours, parachute, casque, mousquetons, calage',
    otherPermit:
      'permis de conduire, titre de séjour, carte professionnelle, autorisation, rapatriement, permis de séjour, carte de séjour, permis, visa, pêche, chasse, plongée, carte vitale, éducateur sportif',
    certificate: 'certificat, attestation',
    card: 'carte',
    unrelated:
      "précédent, dernier, dernière, paiement, cotisation, prime, à régler, exigible, audiogramme, ancien, résiliation, résilier, préavis, prélevé, précédente, ancienne, antérieur, remplace, médecin, docteur, examinateur, praticien, agrément, agréé, cabinet, cachet, courtier, intermédiaire, carte bancaire, carte de crédit, carte de paiement, CB, prélèvement, mandat, règlement, payer, facture, offre, devis, remise, réduction, tarif, prix, conditions générales, formulaire, recours, rétractation, vaccination, ordonnance, lunettes, ophtalmologique, linguistique, bon de, parrainage, Dr, ordre des médecins, centre, école, évaluateur, formateur, vue, vision, audition, auditif, bilan sanguin, analyse, électrocardiogramme, payée, réglée, acquittée, appel de, quittance, promotion, promotionnel, code, fidélité, abonnement, location, accord-cadre, contrat cadre, convention, réassurance, déclaration de sinistre, sinistre, réclamation, casier judiciaire, notaire, mot de passe, signature électronique, offert, avantage, bon d'achat, précédents, IBAN, conservées, conservation, modèle, traitement, dérogation, a présenté, présentée, pièces jointes, justificatif, justificatifs",
    otherPaper: 'bon cadeau, forfait, télécabine',
    flying: 'parapente, vol libre, pilote, vol, vols',
    number: 'numéro, n',
    otherNumber: 'SIREN, SIRET, ORIAS, RPPS, téléphone, sociétaire, CEDEX, remplace',
    field:
      'nom, prénom, titulaire, adresse, nationalité, état, pays, observations, lieu, niveau, catégorie, intitulé, patient, bénéficiaire, candidat, activité, discipline, restrictions, limitations, domicile',
    plain:
      'ce, cet, cette, ces, la, les, des, de, est, sont, reste, demeure, sera, elle, il, votre, vos, présent, présente, actuel, actuelle, nouveau, nouvelle, pour, et, jour, informations, renseignements, particulières, aérienne, a, ont, été, être, seront, restent, demeurent, celle-ci, celui-ci, qui, que, se, en, dans, par, sur, ou, un, une, son, sa, ses, nous, vous, notre, lui, y, l, d, ainsi, donc, alors, toujours, encore, ensuite, seulement, uniquement, automatiquement, de plein droit, ci-dessus, ci-dessous, suivante, an, jj, aaaa, données, détails, type, présentes, elles, ils, tout, toute, deux, trois, cinq, peut, peuvent, pourra, doit, autorisé, autorisée, emporter, exercer, exercés, reconnue, courant, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche',
    months: 'mois',
    years: 'an, ans, année, années',
  },
};
