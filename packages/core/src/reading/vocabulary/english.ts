import type { Language } from './language';

export const english: Language = {
  locales: ['en-GB', 'en-US'],
  phrases: {
    expiry:
      'expiry, expires, expire, expiration, expiring, exp, valid until, valid till, valid to, valid thru, valid through, good through, good thru, end date, ends, renewal date, renewal due, renew by, renew before, current until, last valid day, last day of validity, not valid after, valid up to, good until, current through, renew on, due for renewal, revalidate by, revalidation due, lapses, ceases, terminates, termination date, end of cover, end of validity, current to, last day of cover',
    validity: 'valid, validity, period, in force, duration, term, cover, coverage',
    until: 'to, until, till, thru, through, ending, up to',
    from: 'from, since, effective, eff, start, starts, inception, commencing, commencement, beginning, begins, commences, first day',
    filler: 'the, on, date, midnight, noon, and including, of',
    endOfMonth: 'end, end of, last day of',
    noExpiry:
      'no expiry, no expiration, does not expire, never expires, non-expiring, unlimited validity, unlimited, indefinite, lifetime, for life, permanent',
    lifelong: 'IPPI',
    issue: 'issue, issued, awarded, granted, signed, printed, joined, qualified, obtained',
    birth: 'birth, born, DOB',
    exam: 'examination, examined, exam, assessment, check flight',
    next: 'next',
    unrelated:
      'previous, last, ECG, EKG, electrocardiogram, audiogram, audiometry, ophthalmological, payable, payment, premium, paid, instalment, first aid, repack, language proficiency, radio, expired, cancel, cancellation, notice, most recent, CPR',
    medical: 'medical, aeromedical, fitness, Part-MED',
    insurance: 'insurance, insured, insurer, liability, underwriting, cover note',
    licence:
      'licence, license, proficiency, rating card, pilot card, pilot certificate, permit, lic',
    flying: 'pilot, paraglider, paragliding, hang gliding, free flight, ratings, rating, Para Pro',
    tandem: 'tandem, dual, passenger, two-seater',
    otherRating: 'solo, instructor, coach, tow, winch, cross country, paramotor',
    class: 'class, cl',
    lapl: 'LAPL',
    singlePilot: 'single pilot, commercial',
    number: 'number, PIN, no, nr, num, ID, ref, reference',
    certificate: 'certificate, cert, card',
    policy: 'policy, contract',
    member: 'member, membership',
    otherNumber:
      'tel, phone, telephone, fax, mobile, emergency, VAT, tax, IBAN, account, customer, client, invoice, passport, AME, examiner, PO Box, form, serial, company, registered, claims, sum insured, limit, replaces, supersedes',
    monthFirst: 'United States, USA, USHPA, FAA, mm/dd/yy',
    dayFirst:
      'United Kingdom, British, BHPA, European, EASA, Ireland, Australia, New Zealand, dd/mm/yy',
    otherPaper:
      'voucher, ticket, boarding pass, inspection report, check report, repack record, airworthiness, porosity, season pass, lift pass, skipass',
    notApplicable: 'not applicable, nil, none, never',
  },
};
