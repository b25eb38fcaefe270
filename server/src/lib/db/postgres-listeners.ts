import pg from 'pg';
import type { Logger } from '../logger.ts';
import type { Listener } from './types.ts';

const RECONNECT_MS = 500;

/** LISTEN on one connection of its own, which comes back after the database has been away. */
export function createListeners(config: pg.ClientConfig, logger: Logger) {
  const listeners: (Listener & { channel: string })[] = [];
  let connection: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const subscribe = (client: pg.Client, channel: string) =>
    client.query(`listen ${pg.escapeIdentifier(channel)}`);

  async function connect() {
    const client = new pg.Client(config);
    client.on('error', err =>
      logger.warn({ err }, 'Lost the listening connection'),
    );
    client.once('end', () => {
      if (!closed) retry = setTimeout(reconnect, RECONNECT_MS);
    });
    client.on('notification', ({ channel, payload = '' }) => {
      for (const listener of listeners)
        if (listener.channel === channel) listener.onMessage(payload);
    });
    try {
      await client.connect();
      for (const { channel } of listeners) await subscribe(client, channel);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function reconnect() {
    connection = connect();
    connection.then(
      () => listeners.forEach(listener => listener.onGap?.()),
      err => logger.debug({ err }, 'The database is still away'),
    );
  }

  return {
    async add(channel: string, listener: Listener) {
      await subscribe(await (connection ??= connect()), channel);
      listeners.push({ ...listener, channel });
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await connection?.then(
        client => client.end(),
        () => {},
      );
    },
  };
}
