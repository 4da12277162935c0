import type { Language } from './language';

export const english: Language = {
  locales: ['en-GB', 'en-US'],
  numerals: { one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, twelve: 12 },
  phrases: {
    expiry:
      'expiry, expires, expire, expiration, expiring, exp, valid until, valid till, valid to, valid thru, valid through, good through, good thru, end date, ends, renewal date, renewal due, renew by, renew before, current until, last valid day, last day of validity, not valid after, valid up to, good until, current through, renew on, due for renewal, revalidate by, revalidation due, lapses, ceases, terminates, termination date, end of cover, end of validity, current to, last day of cover, fit until, extended to, extended until, renewed until, renewed to, revalidated until, runs until, runs to, runs out, void after, last day, ending on, valid before, policy exp, in force until',
    validity: 'valid, validity, period, in force, duration, term, cover, coverage, runs, covered',
    until: 'to, until, till, thru, through, ending, up to',
    from: 'from, since, effective, eff, start, starts, inception, commencing, commencement, beginning, begins, commences, first day, valid from',
    filler:
      'the, on, date, midnight, noon, and including, of, at, hrs, hours, am, pm, including, inclusive',
    endOfMonth: 'end, end of, last day of',
    noExpiry:
      'no expiry, no expiration, does not expire, never expires, non-expiring, unlimited validity, unlimited, indefinite, lifetime, for life, permanent, without expiry, no time limit, not limited, no end date, without time limit',
    notApplicable: 'not applicable, nil, none, never',
    issue:
      'issue, issued, awarded, granted, signed, printed, joined, qualified, obtained, gained, attained, passed, completed, completion, renewed on, last renewed, endorsed, entered, date of entry, certified on, packed, rated',
    birth: 'birth, born, DOB',
    exam: 'examination, examined, exam, assessment, check flight, check, checked, test, review, checkup, check-up, course',
    next: 'next, due, recheck, refresher, follow-up, appointment, reminder, recall',
    medical: 'medical, aeromedical, fitness, Part-MED, fit, health',
    class: 'class, cl',
    lapl: 'LAPL',
    singlePilot: 'single pilot, commercial',
    insurance: 'insurance, insured, insurer, liability, underwriting, cover note',
    policy: 'policy, contract',
    cover: 'cover, coverage, covered, protection',
    licence:
      'licence, license, proficiency, rating card, pilot card, pilot certificate, lic, privileges, pilot permit',
    lifelong: 'IPPI',
    rating: 'rating, ratings, endorsement, endorsements, qualification, qualifications',
    tandem: 'tandem, dual, passenger, two-seater',
    otherRating:
      'solo, instructor, coach, tow, winch, cross country, paramotor, towing, aerobatics, acro, speedflying, powered, motor, trainer, assistant, hang glider',
    member: 'member, membership, club',
    firstAid: 'first aid, first aider, CPR, life support, first responder, resuscitation',
    radio: 'radio, radiotelephony, radiotelephone, radio operator, VHF, FRTOL, RT licence',
    passport: 'passport, travel document',
    identityCard:
      'identity, ID card, ID document, photo ID, national ID, identification, ID expires, ID valid, ID expiry',
    equipment:
      'repack, repacking, reserve, rescue parachute, packing, inspection, airworthiness, porosity, harness, wing, equipment, trim, carabiner, check report',
    otherPermit:
      'driving, driver, residence, work permit, site permit, permit, drone, guide, vehicle, travel insurance, health insurance',
    certificate: 'certificate, cert, declaration, confirmation, attestation',
    card: 'card',
    unrelated:
      'previous, last, ECG, EKG, electrocardiogram, audiogram, audiometry, ophthalmological, payable, payment, premium, paid, instalment, language proficiency, expired, cancel, cancellation, notice, most recent, former, prior, old, earlier, superseded, replaced, replaces, examiner, AME, physician, doctor, practitioner, authorisation, authorization, accreditation, accredited, designation, approval, registration, clinic, laboratory, stamp, seal, signatory, broker, agent, intermediary, credit card, debit card, bank card, payment card, card ending, card on file, cardholder, Visa, Mastercard, Amex, Maestro, direct debit, mandate, pay, fee, fees, subscription, dues, installment, invoice, billing, offer, quote, quotation, discount, promotion, promo, coupon, price, prices, tariff, rate, bonus, terms, conditions, wording, edition, version, revision, form, template, appeal, objection, claims, cooling-off, withdraw, eye test, eyesight, vision, hearing, blood, spirometry, vaccination, prescription, spectacles, glasses, waiver, language, English level, background check, signature certificate, digital signature, QR code, link, password, access, retention, retained, consent, photo, parking, app, site pass, quoted',
    otherPaper:
      'voucher, ticket, boarding pass, season pass, lift pass, skipass, receipt, gift card, coupon',
    flying:
      'pilot, paraglider, paragliding, hang gliding, free flight, Para Pro, flying, flight, flights, fly, aviation, glider',
    number: 'number, PIN, no, nr, num, ID, ref, reference',
    otherNumber:
      'tel, phone, telephone, fax, mobile, emergency, VAT, tax, IBAN, account, customer, client, invoice, passport, AME, examiner, PO Box, form, serial, company, registered, claims, sum insured, limit, replaces, supersedes',
    field:
      'name, names, surname, holder, address, nationality, country, state, limitations, restrictions, remarks, signature, sex, place, level, grade, stage, category, territory, result, status',
    plain:
      'date, dates, day, this, these, that, the, present, current, currently, new, your, our, his, her, its, is, are, will, shall, remains, stays, has, and, for, with, only, both, days, details, data, information, particulars, summary, schedule, general, personal, type, follows, above, hereby, local time, third party, time, all, other, operations, not, may, carry, carrying, final, decision, year, month, item, document',
    monthFirst: 'United States, USA, USHPA, FAA, mm/dd/yy',
    dayFirst:
      'United Kingdom, British, BHPA, European, EASA, Ireland, Australia, New Zealand, dd/mm/yy',
  },
};
