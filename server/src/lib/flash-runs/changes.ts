import {
  canStartAt,
  FLASH_RUN_LIMITS,
  type FlashRunInput,
  type FlashRunStatus,
} from '@route-crew/core/crew/flash-run';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { createOnce } from '../create-once.ts';
import { requireAttachable } from '../crews/attached-courses.ts';
import { isActive, lockAsMember, lockCrew } from '../crews/membership.ts';
import { onlyRow } from '../db/rows.ts';
import { crewMembers } from '../db/schema/crew-members.ts';
import { flashRunJoins } from '../db/schema/flash-run-joins.ts';
import { flashRuns, type FlashRunRow } from '../db/schema/flash-runs.ts';
import type { Db, Tx } from '../db/types.ts';
import { conflict, forbidden, invalid } from '../errors.ts';
import { notify } from '../notifications/inbox.ts';
import { getFlashRun, requireFlashRun } from './read.ts';

const tell = (
  tx: Tx,
  people: { userId: string }[],
  kind: 'flash_run_opened' | 'flash_run_cancelled',
  run: FlashRunRow,
) =>
  notify(
    tx,
    people.map(({ userId }) => userId).filter(id => id !== run.hostId),
    {
      kind,
      flashRunId: run.id,
      crewId: run.crewId,
      title: run.title,
      startsAt: run.startsAt.toISOString(),
    },
  );

export const openFlashRun = (
  db: Db,
  hostId: string,
  input: FlashRunInput & { id?: string | undefined; crewId: string },
) =>
  createOnce(db, {
    id: input.id,
    kind: 'flash run',
    creatorId: hostId,
    async create(tx, id) {
      const { crewId, courseId } = input;
      const startsAt = new Date(input.startsAt);
      await lockAsMember(tx, crewId, hostId);
      if (!canStartAt(startsAt.getTime(), Date.now()))
        throw invalid(
          'start_out_of_range',
          `The start must be in the next ${FLASH_RUN_LIMITS.daysAhead} days.`,
          { field: 'startsAt' },
        );
      if (courseId) await requireAttachable(tx, courseId, crewId, hostId);

      const values = { ...input, id, hostId, startsAt };
      const run = onlyRow(
        await tx.insert(flashRuns).values(values).returning(),
      );
      await tx.insert(flashRunJoins).values({ flashRunId: id, userId: hostId });
      const members = await tx
        .select({ userId: crewMembers.userId })
        .from(crewMembers)
        .where(and(eq(crewMembers.crewId, crewId), isActive));
      await tell(tx, members, 'flash_run_opened', run);
    },
    read: async (tx, id) =>
      (await tx.$count(flashRuns, eq(flashRuns.id, id)))
        ? getFlashRun(tx, id, hostId)
        : null,
  });

type Current = Awaited<ReturnType<typeof requireFlashRun>>;

/** Applies a change to the run as it stands under its crew's lock, and gives the result. */
const change = (
  db: Db,
  id: string,
  userId: string,
  apply: (tx: Tx, run: Current) => Promise<void>,
) =>
  db.transaction(async tx => {
    const { crewId } = await requireFlashRun(tx, id, userId);
    await lockCrew(tx, crewId, userId);
    await apply(tx, await requireFlashRun(tx, id, userId));
    return getFlashRun(tx, id, userId);
  });

function refuseIfStarted(status: FlashRunStatus) {
  if (status === 'started' || status === 'done')
    throw conflict('started', 'This flash run has already started.');
}

export const joinFlashRun = (db: Db, id: string, userId: string) =>
  change(db, id, userId, async (tx, { status, joined }) => {
    if (status === 'cancelled')
      throw conflict('cancelled', 'This flash run was cancelled.');
    if (joined) return;
    refuseIfStarted(status);
    if (status === 'full') throw conflict('full', 'This flash run is full.');
    await tx.insert(flashRunJoins).values({ flashRunId: id, userId });
  });

export const leaveFlashRun = (db: Db, id: string, userId: string) =>
  change(db, id, userId, async (tx, { status, joined, hostId }) => {
    if (!joined) return;
    if (hostId === userId)
      throw conflict('is_the_host', 'A host cancels the flash run instead.');
    refuseIfStarted(status);
    await tx
      .delete(flashRunJoins)
      .where(
        and(eq(flashRunJoins.flashRunId, id), eq(flashRunJoins.userId, userId)),
      );
  });

async function callOff(tx: Tx, run: FlashRunRow) {
  await tx
    .update(flashRuns)
    .set({ cancelledAt: new Date() })
    .where(eq(flashRuns.id, run.id));
  const runners = await tx
    .select({ userId: flashRunJoins.userId })
    .from(flashRunJoins)
    .where(eq(flashRunJoins.flashRunId, run.id));
  await tell(tx, runners, 'flash_run_cancelled', run);
}

export const cancelFlashRun = (db: Db, id: string, userId: string) =>
  change(db, id, userId, async (tx, run) => {
    if (run.hostId !== userId)
      throw forbidden('Only its host can cancel a flash run.', 'not_the_host');
    refuseIfStarted(run.status);
    if (run.status !== 'cancelled') await callOff(tx, run);
  });

/** For someone who goes from a crew, under its lock: frees their places, and cancels what they were to host. */
export async function withdrawFromFlashRuns(
  tx: Tx,
  crewId: string,
  userId: string,
): Promise<void> {
  const upcoming = and(
    eq(flashRuns.crewId, crewId),
    gt(flashRuns.startsAt, new Date()),
    isNull(flashRuns.cancelledAt),
  );
  const hosted = await tx
    .select()
    .from(flashRuns)
    .where(and(upcoming, eq(flashRuns.hostId, userId)));
  for (const run of hosted) await callOff(tx, run);
  await tx
    .delete(flashRunJoins)
    .where(
      and(
        eq(flashRunJoins.userId, userId),
        inArray(
          flashRunJoins.flashRunId,
          tx.select({ id: flashRuns.id }).from(flashRuns).where(upcoming),
        ),
      ),
    );
}
