import { DAY_MS } from '@tandem/core/dates';

export const json = (status, data) => ({ status, contentType: 'application/json', data });

export function tokenFor(accountId, expiresAt = new Date(Date.now() + 30 * DAY_MS)) {
  const claims = JSON.stringify({ sub: accountId, exp: expiresAt.getTime() / 1000 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

/** A pilot on trial, as the server sends one. */
export function sampleProfile(fields = {}) {
  return {
    id: 'ana',
    email: 'ana@example.com',
    name: 'Ana Kovač',
    businessName: null,
    timezone: 'Europe/Ljubljana',
    defaultPrice: null,
    reviewUrl: null,
    reviewText: null,
    openingFlights: 0,
    openingMinutes: 0,
    address: null,
    iban: null,
    vatId: null,
    taxNumber: null,
    chargesVat: true,
    invoiceFooter: '',
    trialEndsAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    paidUntil: null,
    planState: 'trial',
    serverTime: new Date().toISOString(),
    ...fields,
  };
}

/** Stands in for the token adapter. */
export function keychainInMemory() {
  let token = null;
  return {
    storedToken: {
      read: async () => token,
      write: async (next) => void (token = next),
      remove: async () => void (token = null),
    },
  };
}
