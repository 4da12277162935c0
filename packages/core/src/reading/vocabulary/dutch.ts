import type { Language } from './language';

export const dutch: Language = {
  locales: ['nl'],
  phrases: {
    expiry: 'geldig tot, geldig t/m, vervaldatum, verloopt, einddatum, afloopdatum',
    validity: 'geldig, geldigheid, looptijd',
    until: 'tot, t/m, tot en met',
    from: 'van, vanaf, sinds, ingangsdatum',
    noExpiry: 'onbeperkt, onbepaalde tijd',
    issue: 'afgifte, afgegeven, uitgifte, uitgegeven',
    birth: 'geboortedatum',
    exam: 'keuring, onderzoek',
    next: 'volgende',
    unrelated: 'vorige, laatste, betaling, premie, te betalen',
    medical: 'medisch, medische',
    insurance: 'verzekering, verzekerde, aansprakelijkheid',
    licence: 'licentie, vliegbewijs, bevoegdheid',
    flying: 'schermvliegen, piloot',
    tandem: 'duo',
    certificate: 'certificaat, verklaring',
    policy: 'polis',
    member: 'lidnummer',
    otherNumber: 'klantnummer, KvK, BSN',
    notApplicable: 'n.v.t.',
  },
};
