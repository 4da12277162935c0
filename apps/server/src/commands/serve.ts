import type { FastifyInstance } from 'fastify';
import { buildApp } from '../http/app';
import { closeServices, type Services } from '../services';
import { StartError, type Settings } from '../settings';
import { onStopSignal } from './process';
import { assertScansOpen } from './scans';

/** How long requests in hand may take to finish, once the server is told to stop. */
const GRACE_MS = 15_000;

async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  await app.ready();
  // Made once and kept. At its first request, every other would wait a quarter of a second for it.
  app.swagger();
  await app.listen({ host: HOST, port: PORT }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT} (${code}).`,
    );
  });
}

function localAddress(app: FastifyInstance): string {
  return app.listeningOrigin.replace(/\/(127\.0\.0\.1|0\.0\.0\.0|\[::1?\]):/, '/localhost:');
}

/** Listens until the process is told to stop, then closes the database. Gives the address. */
export async function serve(services: Services): Promise<string> {
  const { settings } = services;
  const app = await buildApp(services);

  async function stop() {
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    await closeServices(services);
  }

  try {
    await assertScansOpen(services);
    await listen(app, settings);
  } catch (error) {
    await stop();
    throw error;
  }
  onStopSignal(stop);

  // Settled now, since a server that is stopping no longer knows its port.
  const address = (settings.PUBLIC_URL ??= localAddress(app));
  process.stdout.write(`Tandem Logbook is at ${address}\n`);
  if (services.mailer.sendsTo === 'serverOutput') {
    process.stdout.write('SMTP_URL is not set, so sign-in links and codes are printed here.\n');
  }
  return address;
}
