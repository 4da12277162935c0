import type { Language } from './language';

export const english: Language = {
  locales: ['en-GB', 'en-US'],
  numerals: { one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, twelve: 12 },
  phrases: {
    expiry:
      'expiry, expires, expire, expiration, expiring, exp, valid until, valid till, valid to, valid thru, valid through, good through, good thru, end date, ends, renewal date, renewal due, renew by, renew before, current until, last valid day, last day of validity, not valid after, valid up to, good until, current through, renew on, due for renewal, revalidate by, revalidation due, lapses, ceases, terminates, termination date, end of cover, end of validity, current to, last day of cover, fit until, extended to, extended until, renewed until, renewed to, revalidated until, runs until, runs to, runs out, void after, last day, ending on, valid before, policy exp, in force until, expiry date, date of expiry, expires on, valid not later than, validity ends, validity end, cover until, covered until, covered through, insured until, in effect until, effective until, effective through, authorised until, authorized until, licensed until, certified until, cleared until, approved until, fit to fly until, extended through, renewed through, revalidated to, validated until, remains valid, lapse, lapse date, cease, ceases to be valid, terminate, termination, will end, shall end, ending date, finishes, finish date, concludes, expiry of, exp date, renewal by, renewal on, renewal required by, must be renewed by, must be renewed before, to be renewed by, renewable by, revalidate before, revalidation by, revalidation date, recertify by, invalid after, not to be used after, do not use after, use by, use before, final day, last day valid, last valid date, last day covered, good to, good till, active until, active through, continues until, lasts until, holds until, period ends, end of period, end of term, cover end, policy end, term end, revalidation required by, current thru, stands until, off risk',
    validity:
      'valid, validity, period, in force, duration, term, cover, coverage, runs, covered, in effect, effect, active, good for, lasts, applies, continues, holds good, currency, policy year, insurance year, season, extended, renewed for, revalidated',
    until: 'to, until, till, thru, through, ending, up to',
    from: 'from, since, effective, eff, start, starts, inception, commencing, commencement, beginning, begins, commences, first day, valid from, on risk',
    filler:
      "the, on, date, midnight, noon, and including, of, at, hrs, hours, am, pm, including, inclusive, close of, end of day, local time, standard time, GMT, UTC, CET, a.m., p.m., o'clock, incl, inclusive of, latest",
    endOfMonth:
      'end, end of, last day of, the end of, month end, end of month, last day of the month',
    noExpiry:
      'no expiry, no expiration, does not expire, never expires, non-expiring, unlimited validity, unlimited, indefinite, lifetime, for life, permanent, without expiry, no time limit, not limited, no end date, without time limit, indefinitely, no expiry date, does not lapse, not time limited, unrestricted validity, permanently, perpetual, until revoked, until further notice, life of the holder, open-ended',
    notApplicable: 'not applicable, nil, none, never',
    issue:
      'issue, issued, awarded, granted, signed, printed, joined, qualified, obtained, gained, attained, passed, completed, completion, renewed on, last renewed, endorsed, entered, date of entry, certified on, packed, rated, date of grant, first issued, reissued, date certified, conferred, achieved, earned, approved on, made on, drawn up, countersigned, generated, attended, repacked, packed on, inspected, sworn, bought, purchased, taken out, declared, appointed',
    birth: 'birth, born, DOB',
    exam: 'examination, examined, exam, assessment, check flight, check, checked, test, review, checkup, check-up, course, assessed, tested, seen on, consultation, visit, skill test, training, physical',
    next: 'next, due, recheck, refresher, follow-up, reminder, recall, repeat, retest, re-examination, re-check, no later than, appointment on',
    medical:
      'medical, aeromedical, fitness, Part-MED, fit, health, medically, airman medical, aviation medical, self-declaration',
    class: 'class, cl',
    lapl: 'LAPL',
    singlePilot: 'single pilot, commercial',
    insurance:
      'insurance, insured, insurer, liability, underwriting, cover note, insures, assurance, policyholder, binder, insurance card, insurance certificate, evidence of cover, proof of cover, indemnity',
    policy: 'policy, contract',
    cover: 'cover, coverage, covered, protection',
    licence:
      'licence, license, proficiency, rating card, pilot card, pilot certificate, lic, privileges, pilot permit, licensed, pilot rating, airman certificate, certificate of competence, certificate of competency, pilot ID, pilot qualification, brevet',
    lifelong: 'IPPI',
    rating:
      'rating, ratings, endorsement, endorsements, qualification, qualifications, endorsed for, privilege, appointment',
    tandem: 'tandem, dual, passenger, two-seater, passengers, two-place, biplace, two seat',
    otherRating:
      'instructor, coach, tow, winch, cross country, paramotor, towing, aerobatics, acro, speedflying, powered, motor, trainer, assistant, hang glider, solo pilot, solo',
    member: 'member, membership, club, federation card, association card',
    firstAid:
      'first aid, first aider, CPR, life support, first responder, resuscitation, first-aid, AED, wilderness first',
    radio:
      'radio, radiotelephony, radiotelephone, radio operator, VHF, FRTOL, RT licence, ROC, ROCC, flight radio',
    passport: 'passport, travel document',
    identityCard:
      'identity, ID card, ID document, photo ID, national ID, identification, ID expires, ID valid, ID expiry, state ID, government ID, student ID, proof of ID, ID check, ID seen, student card',
    equipment:
      'repack, repacking, reserve, rescue parachute, packing, inspection, airworthiness, porosity, harness, wing, equipment, trim, carabiner, check report, canopy, parachute, helmet, variometer, beacon, PLB, transceiver, tracker, line check, trim check, serviced',
    otherPermit:
      'driving, driver, residence, work permit, site permit, permit, drone, guide, vehicle, travel insurance, health insurance, visa, launch permit, landing permit, business licence, business license, trading licence, operator permit, site licence, park permit, concession, fishing, hunting, diving, boat, firearm, security clearance, EHIC, GHIC',
    certificate:
      'verification, certificate, cert, declaration, confirmation, attestation, award, statement, clearance',
    card: 'card',
    unrelated:
      "previous, last, ECG, EKG, electrocardiogram, audiogram, audiometry, ophthalmological, payable, payment, premium, paid, instalment, language proficiency, expired, cancel, cancellation, notice, most recent, former, prior, old, earlier, superseded, replaced, replaces, examiner, AME, physician, doctor, practitioner, authorisation, authorization, accreditation, accredited, designation, approval, registration, clinic, laboratory, stamp, seal, signatory, broker, agent, intermediary, credit card, debit card, bank card, payment card, card ending, card on file, cardholder, Visa, Mastercard, Amex, Maestro, direct debit, mandate, pay, fee, fees, subscription, dues, installment, invoice, billing, offer, quote, quotation, discount, promotion, promo, coupon, price, prices, tariff, rate, bonus, terms, conditions, wording, edition, version, revision, form, template, appeal, objection, claims, cooling-off, withdraw, eye test, eyesight, vision, hearing, blood, spirometry, vaccination, prescription, spectacles, glasses, waiver, language, English level, background check, signature certificate, digital signature, QR code, link, password, access, retention, retained, consent, photo, parking, app, site pass, quoted, commission, notary, DBS, safeguarding, criminal record, police check, loyalty, reward, points, referral, trial, warranty, guarantee, lease, rental, locker, gym, magazine, newsletter, portal, login, token, verification code, download, calibration, audit, audiology, colour vision, eye exam, eye examination, retinal, lipid, cholesterol, x-ray, tetanus, booster, dental, test result, exemption, dispensation, regulator, reinsurance, treaty, framework agreement, master agreement, agency agreement, binding authority, underwriter's authority, lapsed, surgery, practice, issuing officer, assessor, inspector, instructor's, school, provider, centre, center, early bird, renewal invitation, grace period, deadline, complaint, notification, reporting, extended reporting, bank, account, stationery, reprint, leaflet, brochure, original expiry, supporting document, supporting documents, documents seen, attachments, enclosures",
    otherPaper:
      'voucher, ticket, boarding pass, season pass, lift pass, skipass, receipt, gift card, coupon',
    flying:
      'pilot, paraglider, paragliding, hang gliding, free flight, Para Pro, flying, flight, flights, fly, aviation, glider',
    number: 'number, PIN, no, nr, num, ID, ref, reference',
    otherNumber:
      'tel, phone, telephone, fax, mobile, emergency, VAT, tax, IBAN, account, customer, client, invoice, passport, AME, examiner, PO Box, form, serial, company, registered, claims, sum insured, limit, replaces, supersedes',
    field:
      'name, names, surname, holder, address, nationality, country, state, limitations, restrictions, remarks, signature, sex, place, level, grade, stage, category, territory, result, status, given name, forename, first name, last name, family name, full name, pilot name, applicant, patient, candidate, named insured, insured person, insured pilot, aircraft, activity, discipline, limits, notes',
    plain:
      'date, dates, day, this, these, that, the, present, current, currently, new, your, our, his, her, its, is, are, will, shall, remains, stays, has, and, for, with, only, both, days, details, data, information, particulars, summary, schedule, general, personal, type, follows, above, hereby, local time, third party, time, all, other, operations, not, may, carry, carrying, final, decision, item, document, be, been, was, were, have, had, it, which, as, by, in, a, an, or, if, so, also, then, thereafter, herewith, hereof, therefore, remain, stay, being, you, we, they, them, their, my, when, must, can, unless, otherwise, sooner, full, fully, whole, entire, continuously, worldwide, annual, dd, mm, yy, yyyy, stated, shown, below, following, each, same, said, granted herein, provided, confirmed, status, record, overview, about, section, part, key, important, info, official, original, copy, held, exercise, exercised, use, used, usable, accordingly, normally, automatically, at the latest, carriage, one, two, three, four, five, six, twelve, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, authorised, authorized, entitled, permitted, allowed, qualified to, under, such, date shown, hereunder, earlier of',
    monthFirst:
      'United States, USA, USHPA, FAA, mm/dd/yy, U.S., America, American, California, Colorado, Utah, Oregon, Washington, Texas, Florida, Idaho, Nevada, Arizona, Montana, Wyoming, Alaska, Hawaii, New York, M/D/Y, airman',
    dayFirst:
      'United Kingdom, British, BHPA, European, EASA, Ireland, Australia, New Zealand, dd/mm/yy, England, Scotland, Wales, London, UK, CAA, Ltd, South Africa, India, Nepal, D/M/Y',
    months: 'month, months',
    years: 'year, years',
  },
};
