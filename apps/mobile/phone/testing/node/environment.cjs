const { pathToFileURL } = require('node:url');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { compiledStyles } = require('./styles.cjs');

const typeScript = import('tsx/esm/api').then(({ register }) => register({ tsconfig: false }));
const serverSource = new URL('../../../../server/src/', pathToFileURL(module.filename));
const fromServer = (name) => typeScript.then(() => import(new URL(`${name}.ts`, serverSource)));

/** Opening a database takes seconds, so a worker keeps its own from file to file. */
let server;
let weather;
let closeDatabase;
let idle;

/** Jest does not say which file is a worker's last, and an open database keeps it from ending. */
const LAST_FILE_AFTER_MS = 250;

async function stopServer() {
  weather?.close();
  await server?.close();
  idle = setTimeout(() => {
    server = undefined;
    void closeDatabase?.();
  }, LAST_FILE_AFTER_MS).unref();
}

async function startServer() {
  const { startStandIn } = await fromServer('testing/stand-in');
  const { startWeatherSource } = await fromServer('testing/weather-source');
  weather = await startWeatherSource();
  if (server) {
    const { createDocumentReader } = await fromServer('adapters/recognition/document-reader');
    server.services.reader = createDocumentReader();
    server.services.settings.WEATHER_URL = weather.url;
    return server.restart();
  }
  server = await startStandIn({ TEST_BILLING: 'true', WEATHER_URL: weather.url });
  closeDatabase = server.services.database.close;
  server.services.database.close = async () => {};
}

/** Runs the server beside the test, in plain Node, and hands it in as `outside`. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    clearTimeout(idle);
    this.platform = config.projectConfig.haste.defaultPlatform;
  }

  async setup() {
    await super.setup();
    const [styles] = await Promise.all([compiledStyles(this.platform), startServer()]);
    this.global.outside = {
      server,
      weather,
      fromServer,
      styles: JSON.stringify(styles),
      sharp: (...input) => require('sharp')(...input),
      setTimezone: (zone) => void (process.env.TZ = zone),
      setInterval,
      clearInterval,
    };
  }

  async teardown() {
    await stopServer();
    await super.teardown();
  }
};
