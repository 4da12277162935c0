import { randomUUID } from 'node:crypto';
import type { connect } from './client';

/** Calls by address, without today's schemas, so that they suit the server of any release. */
export function withRequests<Account extends ReturnType<typeof connect>>(account: Account) {
  /** Gives the reply of a call that must succeed. */
  async function request(method: string, path: string, body?: object, content?: object) {
    const response = await account.send(method, `/api${path}`, { body, ...content });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  /** Makes a row under a new id. */
  const add = (path: string, fields: object) =>
    request('POST', path, { id: randomUUID(), ...fields }) as Promise<{ id: string }>;

  async function issue(draft: object, query = '') {
    const { id } = await add('/invoices', draft);
    return request('POST', `/invoices/${id}/issue${query}`);
  }

  return { ...account, request, add, issue };
}
