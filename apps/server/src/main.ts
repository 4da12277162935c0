import { buildApp } from './http/app';
import { openServices } from './services';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const app = await buildApp(await openServices(settings));
const address = await app.listen({ host: settings.HOST, port: settings.PORT });
process.stdout.write(`Tandem Logbook is at ${address}\n`);
