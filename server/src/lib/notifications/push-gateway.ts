import { publish } from '../db/publish.ts';
import type { Database, Tx } from '../db/types.ts';

const CHANNEL = 'notifications';
const MAX_DEVICES_PER_USER = 10;

/** As many as fit in one NOTIFY. */
export const MAX_ANNOUNCED = 100;

export interface Device {
  onMessage(notificationId: string): void;
  /** The gateway has let go of it. The app reconnects, and catches up from its inbox. */
  onDropped(): void;
}

/** The server's side of push, with no vendor: it reaches the apps that are open. */
export interface PushGateway {
  /** Returns a function that unregisters the device. */
  register(userId: string, device: Device): () => void;
}

/** Tells the gateway of every process about new notifications. */
export const announce = (tx: Tx, added: { userId: string; id: string }[]) =>
  publish(tx, CHANNEL, added.map(({ userId, id }) => `${userId} ${id}`).join());

export async function createPushGateway(
  listen: Database['listen'],
  stopping: AbortSignal,
): Promise<PushGateway> {
  const devicesByUser = new Map<string, Device[]>();

  function dropAll() {
    const devices = [...devicesByUser.values()].flat();
    devicesByUser.clear();
    for (const device of devices) device.onDropped();
  }

  stopping.addEventListener('abort', dropAll);
  await listen(CHANNEL, {
    onGap: dropAll,
    onMessage(payload) {
      for (const entry of payload.split(',')) {
        const [userId = '', id = ''] = entry.split(' ');
        for (const device of devicesByUser.get(userId) ?? [])
          device.onMessage(id);
      }
    },
  });

  return {
    register(userId, device) {
      const devices = [...(devicesByUser.get(userId) ?? []), device];
      // The oldest is the likeliest to be a phone that went away without a word.
      if (devices.length > MAX_DEVICES_PER_USER) devices.shift()?.onDropped();
      devicesByUser.set(userId, devices);
      if (stopping.aborted) dropAll();

      return () => {
        const others = devicesByUser
          .get(userId)
          ?.filter(other => other !== device);
        if (others?.length) devicesByUser.set(userId, others);
        else devicesByUser.delete(userId);
      };
    },
  };
}
