import { boolean, customType, jsonb, numeric, text } from 'drizzle-orm/pg-core';
import type { Instant } from '@tandem/core/dates';
import type { Address } from '@tandem/core/fields';

/** Reads and writes the ISO text that the API uses. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  // Transactions run in UTC, so this is `2027-07-15 10:00:00.25+00`. Date would triple the cost.
  fromDriver: (stored) =>
    `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0')}Z`,
});

export const money = () => numeric({ precision: 12, scale: 2 });

/** What an invoice says about its issuer, on profiles and on operators. */
export const issuerColumns = () => ({
  address: jsonb().$type<Address>(),
  iban: text(),
  vatId: text(),
  taxNumber: text(),
  chargesVat: boolean().notNull().default(true),
  invoiceFooter: text().notNull().default(''),
});
