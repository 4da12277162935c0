import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { QUEUED_AT_HEADER, type Endpoint, type RequestPart } from '@tandem/core/api/endpoint';
import { ApiError, errorReply } from '@tandem/core/api/errors';
import { instant } from '@tandem/core/dates';
import { mayMakeEntry } from '@tandem/core/plan';
import { createPool, type Heavy } from '../adapters/heavy-work/pool';
import type { Call, Caller, Transact } from '../call';
import { identifyCaller, readToken, type TokenClaims } from '../modules/sign-in';
import type { Services } from '../services';
import { sendDownload, type Download } from './download';
import { createTraffic } from './traffic';
import { readUploads, type Uploads } from './upload';

declare module 'fastify' {
  interface FastifyRequest {
    claims?: TokenClaims;
    uploads?: Uploads;
  }
}

type Input<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> } & {
  now: Date;
} & (E extends { upload: infer Name extends string } ? Record<Name, Buffer> : unknown) &
  (E extends { attachments: readonly (infer Name extends string)[] }
    ? { attachments: Partial<Record<Name, Buffer>> }
    : unknown);

type Answer<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.input<E['reply']>
  : E extends { download: unknown }
    ? Download
    : unknown;

type Handler<E extends Endpoint, Extra> = (input: Input<E> & Extra) => Promise<Answer<E>>;

interface Steps {
  caller: Caller;
  transact: Transact;
}

export type Api = ReturnType<typeof createApi>;

function assertPlanAllows({ access }: Endpoint, request: FastifyRequest, { caller, now }: Call) {
  if (access !== 'entry' && access !== 'queuedEntry') return;
  const queuedAt =
    access === 'queuedEntry' && instant.safeParse(request.headers[QUEUED_AT_HEADER]).data;
  if (!mayMakeEntry(caller.profile, now, queuedAt ? new Date(queuedAt) : now)) {
    throw new ApiError('planRequired');
  }
}

function schemaOf(endpoint: Endpoint) {
  const { summary, access, params, query, body, upload, attachments, reply, download } = endpoint;
  const success = reply ? { 200: reply } : download ? {} : { 204: z.null() };
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    ...(attachments && { consumes: ['application/json', 'multipart/form-data'] }),
    ...(download && { produces: [download].flat() }),
    response: { ...success, '4xx': errorReply, '5xx': errorReply },
  };
}

function send({ reply, download }: Endpoint, response: FastifyReply, answer: unknown) {
  if (reply) return response.send(answer);
  const [mediaType] = [download].flat();
  if (!mediaType) return response.code(204).send();
  return sendDownload(response, { mediaType, ...(answer as Download) });
}

const stepsOf = (transact: Transact) => transact(async ({ caller }) => ({ caller, transact }));

/** Turns core's endpoints into routes. Sign-in and the plan are enforced here for all of them. */
export function createApi(app: FastifyInstance, services: Services) {
  const pool = createPool();
  app.addHook('onClose', pool.close);
  const traffic = createTraffic();

  function route<E extends Endpoint>(
    endpoint: E,
    handle: (input: Input<E>, transact: Transact, request: FastifyRequest) => Promise<Answer<E>>,
    pace: 'quick' | 'slow' | 'heavy' = 'quick',
  ): void {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      async onRequest(request, response) {
        if (pace === 'quick') traffic.noteQuick(response);
        if (endpoint.access === 'public') return;
        request.claims = await readToken(services, request.headers.authorization);
      },
      async preValidation(request, response) {
        if (pace === 'heavy') await traffic.admitHeavy(request, response);
        if (endpoint.upload || endpoint.attachments) {
          request.uploads = await readUploads(request, endpoint);
        }
      },
      async handler(request, response) {
        const { params, query, body, uploads } = request;
        const files = endpoint.attachments ? { attachments: uploads } : uploads;
        const now = services.now();
        const transact: Transact = async (work) => {
          if (pace === 'heavy') await traffic.giveWay();
          return traffic.withConnection(request, () =>
            services.database.transaction(
              async (db) => {
                const call = { db, caller: await identifyCaller(db, request.claims), now };
                assertPlanAllows(endpoint, request, call);
                return work(call);
              },
              pace === 'heavy' ? 'heavy' : 'usual',
            ),
          );
        };
        const input = { params, query, body, ...files, now } as unknown as Input<E>;
        return send(endpoint, response, await handle(input, transact, request));
      },
    });
  }

  return {
    /** The usual route: one transaction under the caller's rights. */
    serve<E extends Endpoint>(endpoint: E, handler: Handler<E, Call>) {
      route(endpoint, (input, transact) => transact((call) => handler({ ...input, ...call })));
    },

    /** For a route that waits on something else, and must not hold a transaction meanwhile. */
    serveSlow<E extends Endpoint>(endpoint: E, handler: Handler<E, Steps>) {
      route(
        endpoint,
        async (input, transact) => handler({ ...input, ...(await stepsOf(transact)) }),
        'slow',
      );
    },

    /** As `serveSlow`, for uploads, long downloads and jobs. An account's wait for one another. */
    serveHeavy<E extends Endpoint>(endpoint: E, handler: Handler<E, Steps & { heavy: Heavy }>) {
      route(
        endpoint,
        async (input, transact) => {
          const steps = await stepsOf(transact);
          return handler({ ...input, ...steps, heavy: pool.forAccount(steps.caller.id) });
        },
        'heavy',
      );
    },

    servePublic<E extends Endpoint & { access: 'public' }>(
      endpoint: E,
      handler: Handler<E, { ip: string }>,
    ) {
      route(endpoint, (input, _transact, { ip }) => handler({ ...input, ip }));
    },

    /** Where users reach this server. Known only once it listens. */
    publicUrl(): string {
      return (
        services.settings.PUBLIC_URL ?? `http://localhost:${new URL(app.listeningOrigin).port}`
      );
    },

    /** Runs before the first request is taken. */
    onStart(work: () => Promise<void>) {
      app.addHook('onReady', work);
    },

    onClose(cleanUp: () => Promise<void>) {
      app.addHook('onClose', cleanUp);
    },
  };
}
