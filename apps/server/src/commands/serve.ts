import type { FastifyInstance } from 'fastify';
import { buildApp } from '../http/app';
import { openServices } from '../services';
import { readSettings, StartError, type Settings } from '../settings';
import { onStopSignal } from './signals';

/** How long requests in hand may take to finish, once the server is told to stop. */
const GRACE_MS = 15_000;

async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  await app.ready();
  await app.listen({ host: HOST, port: PORT }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT} (${code}).`,
    );
  });
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const services = await openServices(settings);
  const app = await buildApp(services);

  async function stop() {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    await services.database.close();
  }

  try {
    await listen(app, settings);
  } catch (error) {
    await stop();
    throw error;
  }
  onStopSignal(stop);

  const address = settings.PUBLIC_URL ?? app.listeningOrigin.replace('127.0.0.1', 'localhost');
  process.stdout.write(`Tandem Logbook is at ${address}\n`);
  if (services.mailer.sendsTo === 'serverOutput') {
    process.stdout.write('SMTP_URL is not set, so sign-in links and codes are printed here.\n');
  }
}
