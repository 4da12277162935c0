import { boolean, customType, jsonb, numeric, text } from 'drizzle-orm/pg-core';
import type { Instant } from '@tandem/core/dates';
import type { Address } from '@tandem/core/fields';

/** Reads and writes the ISO text that the API uses. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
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
