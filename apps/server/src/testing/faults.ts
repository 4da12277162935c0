import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Endpoint } from '@tandem/core/api/endpoint';
import { ApiError, type ErrorCode } from '@tandem/core/api/errors';

/** An error code of the API, or a way for the network to fail. `timeout` never answers. */
export type Fault = ErrorCode | 'lostReply' | 'captivePortal';

/** Makes chosen calls to the real routes fail. */
export function createFaultSwitch() {
  const planned = new Map<string, Fault[]>();
  const losingReply = new WeakSet<FastifyRequest>();

  return {
    /** The next `times` calls of this endpoint fail. */
    failNext({ method, path }: Endpoint, fault: Fault, times = 1): void {
      const route = `${method} /api${path}`;
      planned.set(route, [...(planned.get(route) ?? []), ...Array<Fault>(times).fill(fault)]);
    },

    clear: () => planned.clear(),

    install(app: FastifyInstance): void {
      app.addHook('onRequest', async (request, reply) => {
        const fault = planned.get(`${request.method} ${request.routeOptions.url}`)?.shift();
        if (fault === 'lostReply') losingReply.add(request);
        else if (fault === 'timeout') reply.hijack();
        else if (fault === 'captivePortal')
          return reply.type('text/html').send('<h1>Hotel wifi</h1>');
        else if (fault) throw new ApiError(fault);
      });
      app.addHook('onSend', async (request) => {
        // Half an answer, because a browser quietly repeats a request that got none at all.
        if (losingReply.has(request))
          request.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 9\r\n\r\n{');
      });
    },
  };
}
