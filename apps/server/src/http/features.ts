import { accountRoutes } from '../modules/account/routes';
import { contactRoutes } from '../modules/contacts/routes';
import { documentRoutes } from '../modules/documents/routes';
import { equipmentRoutes } from '../modules/equipment/routes';
import { flightRoutes } from '../modules/flights/routes';
import { healthRoutes } from '../modules/health/routes';
import { importRoutes } from '../modules/imports/routes';
import { invoiceRoutes } from '../modules/invoices/routes';
import { operatorRoutes } from '../modules/operators/routes';
import { planRoutes } from '../modules/plan/routes';
import { profileRoutes } from '../modules/profile/routes';
import { readingRoutes } from '../modules/reading/routes';
import { reservationRoutes } from '../modules/reservations/routes';
import { shiftRoutes } from '../modules/shifts/routes';
import { signInRoutes } from '../modules/sign-in/routes';
import { siteRoutes } from '../modules/sites/routes';
import { statisticsRoutes } from '../modules/statistics/routes';
import { teamRoutes } from '../modules/teams/routes';
import { weatherRoutes } from '../modules/weather/routes';
import type { Services } from '../services';
import type { Api } from './api';

export const FEATURES: ((api: Api, services: Services) => void)[] = [
  accountRoutes,
  contactRoutes,
  documentRoutes,
  equipmentRoutes,
  flightRoutes,
  healthRoutes,
  importRoutes,
  invoiceRoutes,
  operatorRoutes,
  planRoutes,
  profileRoutes,
  readingRoutes,
  reservationRoutes,
  shiftRoutes,
  signInRoutes,
  siteRoutes,
  statisticsRoutes,
  teamRoutes,
  weatherRoutes,
];
