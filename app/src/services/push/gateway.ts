import type { Notification } from '@route-crew/core/account/notification';

export type MessageHandler = (message: Notification) => void;

/** Each method returns a function that undoes it. */
export interface PushGateway {
  /** Starts delivery to this device. */
  register(deviceId: string): () => void;
  /** The handler hears each message once, oldest first. */
  onMessage(handler: MessageHandler): () => void;
}

export function createHandlers() {
  const handlers = new Set<MessageHandler>();
  return {
    add(handler: MessageHandler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell: (message: Notification) =>
      handlers.forEach(handler => handler(message)),
  };
}
