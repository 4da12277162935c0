import { and, eq } from 'drizzle-orm';
import { contactsApi } from '@tandem/core/api/contacts';
import { insertOnce, onlyRow, wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { operators } from '../operators';
import { findContacts } from './queries';

const keptBy = (pilotId: string) => eq(operators.contactOwnerId, pilotId);

export function contactRoutes(api: Api): void {
  api.serve(contactsApi.list, async (call) => wholeList(await findContacts(call)));

  api.serve(contactsApi.create, async ({ db, caller, body }) => {
    const values = { ...body, contactOwnerId: caller.id, timezone: caller.profile.timezone };
    return { ...(await insertOnce(db, operators, values, keptBy(caller.id))), isPrivate: true };
  });

  api.serve(contactsApi.update, async ({ db, caller, params: { id }, body }) => {
    const updated = await db
      .update(operators)
      .set({ ...body, id })
      .where(and(eq(operators.id, id), keptBy(caller.id)))
      .returning();
    return { ...onlyRow(updated), isPrivate: true };
  });
}
