import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { documentsApi } from '@tandem/core/api/documents';
import { readingApi } from '@tandem/core/api/reading';
import { SAMPLE_PHOTOS } from '../../demo/documents';
import { anyAccount, owner, rule, withPlan } from './rights';
import type { Scene } from './scene';

const pdf = readFileSync(join(SAMPLE_PHOTOS, 'insurance.pdf'));

const medical = ({ own }: Scene) => ({ params: own.medical, query: {} });
const licence = { type: 'licence', number: '1', expiresOn: null } as const;

export const documentRules = [
  rule(documentsApi.list, anyAccount),
  rule(documentsApi.get, owner, medical),
  rule(documentsApi.create, withPlan(anyAccount), () => ({
    body: { id: randomUUID(), ...licence },
  })),
  rule(
    documentsApi.create,
    withPlan(anyAccount),
    ({ own }) => ({ body: { ...licence, id: randomUUID(), renewsId: own.medical.id } }),
    'renewal',
  ),
  rule(documentsApi.update, withPlan(owner), (scene) => ({ ...medical(scene), body: licence })),
  rule(documentsApi.remove, owner, medical),
  rule(documentsApi.putImage, withPlan(owner), (scene) => ({
    ...medical(scene),
    image: scene.image,
  })),
  rule(documentsApi.image, owner, medical),
  rule(documentsApi.page, owner, medical),
  rule(documentsApi.removeImage, owner, medical),
  rule(documentsApi.consent, anyAccount),
  rule(documentsApi.giveConsent, anyAccount),
  rule(documentsApi.withdrawConsent, anyAccount, () => ({ query: {} })),
  rule(readingApi.read, anyAccount, ({ image }) => ({ image })),
  rule(readingApi.straighten, anyAccount, ({ image }) => ({ image, query: {} })),
  rule(readingApi.pdfPage, anyAccount, () => ({ image: pdf, query: {} })),
];
