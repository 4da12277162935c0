import { randomUUID } from 'node:crypto';
import type { Db } from '../adapters/database/connection';
import { asSystem } from '../adapters/database/rights';
import { updateById } from '../adapters/database/rows';
import { deriveKeys } from '../adapters/keys';
import { createMailer, type Mail } from '../adapters/mail';
import { createDocumentReader } from '../adapters/recognition/document-reader';
import { buildApp } from '../http/app';
import { profiles, type StoredProfile } from '../modules/profile';
import { admit, signToken } from '../modules/sign-in';
import { closeServices, type Services } from '../services';
import { readSettings } from '../settings';
import { connect } from './client';
import { openThrowawayDatabase } from './database';
import { createFaultSwitch } from './faults';

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
export type Pilot = Awaited<ReturnType<StandIn['signIn']>>;

/** The SQL of a database to begin with, and the moment to begin at. */
interface Start {
  dump?: string;
  now?: string | Date;
}

/** After the season in which the sample flights are dated, since none may be logged ahead. */
const USUAL_START = '2027-11-01T09:00:00Z';

/** Runs on from the moment that it is set to. */
function settableClock(start: string | Date = USUAL_START) {
  let offset = 0;
  const set = (moment: string | Date) => void (offset = new Date(moment).getTime() - Date.now());
  set(start);
  return {
    now: () => new Date(Date.now() + offset),
    set,
    advance: (milliseconds: number) => void (offset += milliseconds),
    reset: () => set(start),
  };
}

/** The real routes on a throwaway database, with a clock to set and a switch for faults. */
export async function startStandIn(env: Record<string, string> = {}, start: Start = {}) {
  const settings = readSettings(env);
  const clock = settableClock(start.now);
  const faults = createFaultSwitch();
  const mails: Mail[] = [];
  const services: Services = {
    settings,
    database: await openThrowawayDatabase(start.dump),
    keys: deriveKeys(settings.SECRET ?? randomUUID()),
    mailer: settings.SMTP_URL
      ? createMailer(settings)
      : { sendsTo: 'mailbox', send: async (mail) => void mails.push(mail) },
    reader: createDocumentReader(),
    now: clock.now,
  };

  async function listen(port: number) {
    const app = await buildApp(services);
    faults.install(app);
    await app.listen({ host: '127.0.0.1', port });
    return app;
  }
  let app = await listen(0);
  const url = app.listeningOrigin;

  function hangUp() {
    const closed = app.close();
    app.server.closeAllConnections();
    return closed;
  }

  const seed = <Result>(work: (db: Db) => Promise<Result>) => asSystem(services.database, work);

  return {
    url,
    services,
    clock,
    faults,
    mails,
    ...connect(url),

    /** Reads and writes any row, past the routes. */
    seed,

    /** A pilot who is past Onboarding. The same address again is a second phone. */
    async signIn({
      email = `${randomUUID()}@example.com`,
      ...profile
    }: Partial<StoredProfile> = {}) {
      const claims = await seed(async (db) => {
        const admitted = await admit(db, email, clock.now());
        await updateById(db, profiles, admitted.profileId, { name: 'Ana Kovač', ...profile });
        return admitted;
      });
      const jwt = await signToken(services, claims, clock.now());
      return { id: claims.profileId, email, jwt, ...connect(url, jwt) };
    },

    /** A new server on the same address and database. */
    async restart() {
      await hangUp();
      app = await listen(Number(new URL(url).port));
    },

    async close() {
      await hangUp();
      await closeServices(services);
    },
  };
}
