import { globSync } from 'node:fs';
import { runBody, straight } from '@route-crew/core/run/testing/runs';
import sharp from 'sharp';
import type { Client } from '../../../testing/client.ts';

export const HOUR = 3_600_000;
export const SEOUL = { lat: 37.5283, lng: 126.9326 };

/** The body of an answer that must be a success. */
export async function ok(answer) {
  const { status, body } = await answer;
  if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export const addCrew = (leader: Client, fields = {}) =>
  ok(
    leader.post('/crews', {
      name: 'Han River',
      area: SEOUL,
      joinMode: 'open',
      ...fields,
    }),
  );

/** An open crew of new accounts. The first of `people` leads it. */
export async function crewOf(server, size: number) {
  const people = await Promise.all(
    Array.from({ length: size }, () => server.signUp()),
  );
  const crew = await addCrew(people[0]);
  const path = `/crews/${crew.id}`;
  for (const member of people.slice(1)) await ok(member.post(`${path}/join`));
  return { crew, path, people };
}

export const flashRunBody = (crewId: string, fields = {}) => ({
  crewId,
  title: 'Bridge loop',
  startsAt: new Date(Date.now() + HOUR).toISOString(),
  meetLat: SEOUL.lat,
  meetLng: SEOUL.lng,
  cap: 10,
  ...fields,
});

export const addFlashRun = (host: Client, crewId: string, fields = {}) =>
  ok(host.post('/flash-runs', flashRunBody(crewId, fields)));

export const addRun = (runner: Client, distanceM: number, startedAt: number) =>
  ok(
    runner.post(
      '/runs',
      runBody(straight(distanceM), { startedAt, intervalS: 10 }),
    ),
  );

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

export const addPhoto = async (owner: Client): Promise<string> =>
  (await ok(owner.upload('/media', await picture().jpeg().toBuffer()))).key;

export const filesOfPhoto = (server, key: string) =>
  globSync(`photos/*/${key}*`, { cwd: server.services.settings.dataDir });

export const kindsHeardBy = async (user: Client) =>
  (await user.get('/notifications')).body.notifications.map(({ kind }) => kind);
