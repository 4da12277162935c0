import { z } from 'zod';
import { address, clearable, id, requiredText } from '../fields';
import { amount, typedAmount } from '../money';
import { vatId } from '../tax';
import { byId, endpoint, pageOf } from './endpoint';

export const contactFields = z.object({
  name: requiredText(200, "Enter the operator's name"),
  address: clearable(address),
  vatId: clearable(vatId),
  usualFee: clearable(typedAmount),
});

export const newContact = contactFields.extend({ id });
export const contactChanges = contactFields.extend({ archived: z.boolean() }).partial();
export type ContactChanges = z.output<typeof contactChanges>;

/** An operator as a pilot tags, filters and bills it, whether or not it uses the app. */
export const contact = z.object({
  id: z.string(),
  name: z.string(),
  address: address.nullable(),
  vatId: z.string().nullable(),
  usualFee: amount.nullable(),
  /** Kept by this pilot alone, for an operator that does not use the app. Only these are edited here. */
  isPrivate: z.boolean(),
  /** Put away, left or closed: still named on past flights, and not offered for new ones. */
  archived: z.boolean(),
});
export type Contact = z.output<typeof contact>;

export const contactsApi = {
  list: endpoint({
    method: 'GET',
    path: '/contacts',
    summary: 'Every operator that the pilot flies or flew for, private contacts included',
    access: 'signedIn',
    reply: pageOf(contact),
  }),
  create: endpoint({
    method: 'POST',
    path: '/contacts',
    summary: 'Keep an operator that does not use the app as a private contact',
    access: 'queuedEntry',
    body: newContact,
    reply: contact,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/contacts/:id',
    summary: 'Edit or restore a private contact',
    access: 'queuedEntry',
    params: byId,
    body: contactChanges,
    reply: contact,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/contacts/:id',
    summary: 'Archive a private contact. Its flights and invoices keep it',
    access: 'signedIn',
    params: byId,
  }),
};
