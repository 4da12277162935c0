import type { PushMessage } from '@tandem/core/api/push';

type MessageHandler = (message: PushMessage) => void;

export interface PushService {
  /** Makes this device ready to receive. */
  register(): Promise<void>;
  /** Returns its own undo. */
  onMessage(handler: MessageHandler): () => void;
}

interface LocalPushService extends PushService {
  /** Delivers a message once, however often it is fired. It waits for `register` and a handler. */
  fire(message: PushMessage): void;
}

/** The version with no vendor, whose messages are fired on demand. */
export function createLocalPush(): LocalPushService {
  const handlers = new Set<MessageHandler>();
  const firedIds = new Set<string>();
  const waiting: PushMessage[] = [];
  let registered = false;

  function deliver() {
    if (!registered || handlers.size === 0) return;
    for (const message of waiting.splice(0)) handlers.forEach((handler) => handler(message));
  }

  return {
    async register() {
      registered = true;
      deliver();
    },
    onMessage(handler) {
      handlers.add(handler);
      deliver();
      return () => void handlers.delete(handler);
    },
    fire(message) {
      if (firedIds.has(message.id)) return;
      firedIds.add(message.id);
      waiting.push(message);
      deliver();
    },
  };
}
