import type { FastifyRequest } from 'fastify';

/** Many clients name a content type on a call that has no body, which Fastify would refuse. */
export async function ignoreTypeOfEmptyBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
  if (isEmpty) delete headers['content-type'];
}

/** `?from=&to=`, as a form sends its empty fields, filters nothing. */
export async function ignoreBlankParameters(request: FastifyRequest): Promise<void> {
  const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
  request.query = Object.fromEntries(given);
}
