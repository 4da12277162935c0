import { and, eq } from 'drizzle-orm';
import { contactsApi, type ContactChanges } from '@tandem/core/api/contacts';
import { insertOnce, onlyRow, wholeList } from '../../adapters/database/rows';
import type { Call } from '../../call';
import type { Api } from '../../http/api';
import { operators } from '../operators';
import { findContacts } from './queries';

const keptBy = (pilotId: string) => eq(operators.contactOwnerId, pilotId);

async function editContact({ db, caller }: Call, id: string, changes: ContactChanges) {
  const updated = await db
    .update(operators)
    // The id keeps an edit that changes nothing from being an empty statement.
    .set({ ...changes, id })
    .where(and(eq(operators.id, id), keptBy(caller.id)))
    .returning();
  return { ...onlyRow(updated), isPrivate: true };
}

export function contactRoutes(api: Api): void {
  api.serve(contactsApi.list, async (call) => wholeList(await findContacts(call)));

  api.serve(contactsApi.create, async ({ db, caller, body }) => {
    const values = { ...body, contactOwnerId: caller.id, timezone: caller.profile.timezone };
    return { ...(await insertOnce(db, operators, values, keptBy(caller.id))), isPrivate: true };
  });

  api.serve(contactsApi.update, (call) => editContact(call, call.params.id, call.body));
  api.serve(contactsApi.remove, (call) => editContact(call, call.params.id, { archived: true }));
}
