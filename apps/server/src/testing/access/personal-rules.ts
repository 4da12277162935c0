import { randomUUID } from 'node:crypto';
import { accountApi } from '@tandem/core/api/account';
import { contactsApi } from '@tandem/core/api/contacts';
import { equipmentApi } from '@tandem/core/api/equipment';
import { healthApi } from '@tandem/core/api/health';
import { planApi } from '@tandem/core/api/plan';
import { profileApi } from '@tandem/core/api/profile';
import { signInApi } from '@tandem/core/api/sign-in';
import { sitesApi } from '@tandem/core/api/sites';
import { statisticsApi } from '@tandem/core/api/statistics';
import { weatherApi } from '@tandem/core/api/weather';
import { testReceipt } from '@tandem/core/plan';
import { documentRules } from './document-rules';
import { flightRules } from './flight-rules';
import { anyAccount, anyone, owner, rule, withPlan } from './rights';

const noFilter = () => ({ query: {} });
const named = () => ({ body: { id: randomUUID(), name: 'New' } });

const accountRules = [
  rule(healthApi.check, anyone),
  rule(signInApi.sendLink, anyone, () => ({ body: { email: 'anyone@example.com' } })),
  rule(signInApi.verify, anyone, ({ linkToken }) => ({ body: { token: linkToken } })),
  rule(signInApi.renew, anyAccount),
  rule(signInApi.signOut, anyAccount),
  rule(profileApi.get, anyAccount),
  rule(profileApi.update, anyAccount, () => ({ body: { name: 'New' } })),
  rule(accountApi.exportAll, anyAccount),
  rule(accountApi.remove, { ...anyAccount, admin: 409 }),
  rule(planApi.store, anyAccount),
  rule(planApi.redeem, anyAccount, () => ({
    body: { receipt: testReceipt({ id: randomUUID(), period: 'monthly' }) },
  })),
];

const logbookRules = [
  rule(sitesApi.list, anyAccount),
  rule(sitesApi.create, withPlan(anyAccount), named),
  rule(sitesApi.update, withPlan(owner), ({ own }) => ({ params: own.site, ...named() })),
  rule(sitesApi.remove, owner, ({ own }) => ({ params: own.site })),

  rule(contactsApi.list, anyAccount),
  rule(contactsApi.create, withPlan(anyAccount), named),
  rule(contactsApi.update, withPlan(owner), ({ own }) => ({ params: own.contact, ...named() })),
  rule(contactsApi.remove, owner, ({ own }) => ({ params: own.contact })),

  rule(weatherApi.estimate, anyAccount, () => ({
    body: { lat: 46.18, lon: 13.78, time: new Date().toISOString() },
  })),
  rule(statisticsApi.get, anyAccount, noFilter),

  rule(equipmentApi.list, anyAccount),
  rule(equipmentApi.create, withPlan(anyAccount), () => ({
    body: { id: randomUUID(), type: 'wing' as const, make: 'Ozone' },
  })),
  rule(equipmentApi.update, withPlan(owner), ({ own }) => ({
    params: own.wing,
    body: { make: 'New' },
  })),
  rule(equipmentApi.retire, owner, ({ own }) => ({ params: own.wing })),
];

export const PERSONAL_RULES = [...accountRules, ...logbookRules, ...flightRules, ...documentRules];
