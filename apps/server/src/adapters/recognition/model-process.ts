import type { PoolMessage } from './models/model-pool';
import { startModel, type Model } from './models/runtime';

// One process of the model pool. It answers in the order asked, and ends when its parent does.

const models: Model[] = [];
let last = Promise.resolve();

async function serve(message: PoolMessage) {
  if ('file' in message) models.push(await startModel(message.file, 1));
  else
    process.send?.(
      await models[message.model]?.(message.input),
      (error: Error | null) => error && process.exit(),
    );
}

process.on('message', (message: PoolMessage) => {
  last = last.then(() => serve(message));
});
