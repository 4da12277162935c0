import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { flights } from '../../modules/flights';
import { profiles } from '../../modules/profile';
import { sites } from '../../modules/sites';
import { addFlight, addSite } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';
import { actAsCaller } from './rights';

const server = await standInForSuite();

const asCaller = ({ id }, work) =>
  server.services.database.transaction(async (db) => {
    await actAsCaller(db, id);
    return work(db);
  });

test('every table forces row-level security', async () => {
  const { rows } = await server.seed((db) =>
    db.execute(sql`select relname, relrowsecurity and relforcerowsecurity as forced
      from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace`),
  );
  expect(rows.map(({ relname }) => relname)).toContain('flights');
  expect(rows.filter(({ forced }) => !forced)).toEqual([]);
});

test.each(['2027-07-15T10:00:00.000Z', '2027-10-31T00:30:00.250Z', '1901-01-01T23:59:59.007Z'])(
  "%s reads back unchanged, whatever the database's own timezone",
  async (trialEndsAt) => {
    const { id } = await server.signIn({ trialEndsAt });
    const [profile] = await server.services.database.transaction(async (db) => {
      await db.execute(sql`set local timezone = 'Asia/Kathmandu'`);
      await actAsCaller(db, id);
      return db.select().from(profiles);
    });
    expect(profile.trialEndsAt).toBe(trialEndsAt);
  },
);

test("a caller's role cannot get round it", async () => {
  const { rows } = await asCaller(await server.signIn(), (db) =>
    db.execute(sql`select rolsuper, rolbypassrls from pg_roles where rolname = current_user`),
  );
  expect(rows).toEqual([{ rolsuper: false, rolbypassrls: false }]);
});

test("a query that forgets its filter still reaches no one else's rows", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  await addFlight(owner, (await addSite(owner)).id);
  await asCaller(other, async (db) => {
    expect(await db.select({ id: profiles.id }).from(profiles)).toEqual([{ id: other.id }]);
    expect(await db.select().from(sites)).toEqual([]);
    expect(await db.delete(flights).returning()).toEqual([]);
  });
  expect(await asCaller(owner, (db) => db.$count(flights))).toBe(1);
});
