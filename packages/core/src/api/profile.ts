import { z } from 'zod';
import { timezone } from '../dates';
import { address, clearable, requiredText, text, wholeNumber } from '../fields';
import { amount, typedAmount } from '../money';
import { PLAN_STATES } from '../plan';
import { iban, taxNumber, vatId } from '../tax';
import { endpoint } from './endpoint';

const webLink = text(500)
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .regex(
    /^https?:\/\/[^\s/@:]+\.[^\s/@]+(\/\S*)?$/i,
    'Paste a web link, such as https://g.page/r/…',
  );

/** What an invoice says about its issuer, who may be a pilot or an operator. */
export const issuerFields = z.object({
  address: clearable(address),
  iban: clearable(iban),
  vatId: clearable(vatId),
  taxNumber: clearable(taxNumber),
  /** Off for a small taxpayer who holds a VAT ID and still charges none. */
  chargesVat: z.boolean().optional(),
  invoiceFooter: text(500).optional(),
});

export const issuerDetails = z.object({
  address: address.nullable(),
  iban: z.string().nullable(),
  vatId: z.string().nullable(),
  taxNumber: z.string().nullable(),
  chargesVat: z.boolean(),
  invoiceFooter: z.string(),
});

export const MAX_OPENING_HOURS = 100_000;

export const profileFields = z.object({
  name: requiredText(200, 'Enter your name'),
  /** On invoices in place of `name`, which passengers and the roster see. */
  businessName: clearable(text(200)),
  timezone,
  defaultPrice: clearable(typedAmount),
  reviewUrl: clearable(webLink),
  /** Null for the usual wording. */
  reviewText: clearable(text(400)),
  /** Flights and airtime from before this logbook. */
  openingFlights: wholeNumber(0, 100_000),
  openingMinutes: wholeNumber(0, MAX_OPENING_HOURS * 60),
  ...issuerFields.shape,
});

export const profile = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until Onboarding is done. */
  name: z.string(),
  businessName: z.string().nullable(),
  timezone: z.string(),
  defaultPrice: amount.nullable(),
  reviewUrl: z.string().nullable(),
  reviewText: z.string().nullable(),
  openingFlights: z.number(),
  openingMinutes: z.number(),
  ...issuerDetails.shape,
  trialEndsAt: z.string(),
  paidUntil: z.string().nullable(),
  planState: z.enum(PLAN_STATES),
  /** Lets a phone with a wrong clock correct it. */
  serverTime: z.string(),
});
export type Profile = z.output<typeof profile>;

export const profileApi = {
  get: endpoint({
    method: 'GET',
    path: '/profile',
    summary: 'The signed-in profile and its plan',
    access: 'signedIn',
    reply: profile,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/profile',
    summary: 'Correct the profile, in read-only too',
    access: 'signedIn',
    body: profileFields.partial(),
    reply: profile,
  }),
};
