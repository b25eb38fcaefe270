import type { MemberStatus } from '@route-crew/core/crew/crew';
import { and, eq, sql } from 'drizzle-orm';
import { nextInstant } from '../db/next-instant.ts';
import { onlyRow } from '../db/rows.ts';
import { crewMembers } from '../db/schema/crew-members.ts';
import { crews } from '../db/schema/crews.ts';
import { users } from '../db/schema/users.ts';
import type { Db, Tx } from '../db/types.ts';
import { conflict, forbidden, notFound } from '../errors.ts';
import { withdrawFromFlashRuns } from '../flash-runs/changes.ts';
import { pageByTime, type PageQuery } from '../paging.ts';
import { publicUserColumns } from '../users/users.ts';
import {
  findMembership,
  lockCrew,
  memberRow,
  requireLeader,
  requireMember,
} from './membership.ts';

const selectMembers = (db: Db) =>
  db
    .select({
      crewId: crewMembers.crewId,
      userId: crewMembers.userId,
      user: publicUserColumns,
      role: sql<
        'leader' | 'member'
      >`case when ${eq(crews.leaderId, users.id)} then 'leader' else 'member' end`,
      status: crewMembers.status,
      joinedAt: crewMembers.joinedAt,
    })
    .from(crewMembers)
    .innerJoin(crews, eq(crews.id, crewMembers.crewId))
    .innerJoin(users, eq(users.id, crewMembers.userId));

const readMember = async (db: Db, crewId: string, userId: string) =>
  onlyRow(await selectMembers(db).where(memberRow(crewId, userId)));

/** Longest-standing first. Only the leader sees who is waiting or was removed. */
export async function listMembers(
  db: Db,
  crewId: string,
  userId: string,
  { status, ...query }: PageQuery & { status: MemberStatus },
) {
  const crew = await requireMember(db, crewId, userId);
  if (status !== 'active') requireLeader(crew, userId);
  const { joinedAt, userId: memberId } = crewMembers;
  const page = pageByTime(joinedAt, memberId, query, 'oldest');
  const rows = await selectMembers(db)
    .where(
      and(
        eq(crewMembers.crewId, crewId),
        eq(crewMembers.status, status),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.cut(rows, m => [m.joinedAt, m.userId]);
  return { members: items, nextCursor };
}

const nextJoinedAt = (tx: Tx, crewId: string) =>
  nextInstant(tx, crewMembers.joinedAt, eq(crewMembers.crewId, crewId));

export const joinCrew = (db: Db, crewId: string, userId: string) =>
  db.transaction(async tx => {
    const { joinMode } = await lockCrew(tx, crewId, userId);
    const status = joinMode === 'open' ? 'active' : 'pending';
    await tx
      .insert(crewMembers)
      .values({
        crewId,
        userId,
        status,
        joinedAt: await nextJoinedAt(tx, crewId),
      })
      .onConflictDoNothing();
    const member = await readMember(tx, crewId, userId);
    if (member.status === 'removed')
      throw forbidden(
        'You were removed from this crew. Only its leader can let you back in.',
        'removed_from_crew',
      );
    return member;
  });

interface Decision {
  crewId: string;
  leaderId: string;
  userId: string;
}

async function lockAsLeader(tx: Tx, { crewId, leaderId, userId }: Decision) {
  requireLeader(await lockCrew(tx, crewId, leaderId), leaderId);
  return findMembership(tx, crewId, userId);
}

/** Lets in someone who has asked, or who was removed. */
export const approveMember = (db: Db, decision: Decision) =>
  db.transaction(async tx => {
    const { crewId, userId } = decision;
    const member = await lockAsLeader(tx, decision);
    if (!member) throw notFound('member');
    if (member.status !== 'active')
      await tx
        .update(crewMembers)
        .set({ status: 'active', joinedAt: await nextJoinedAt(tx, crewId) })
        .where(memberRow(crewId, userId));
    return readMember(tx, crewId, userId);
  });

/** Removes a member for good, or declines a request, which may be made again. */
export const removeMember = (db: Db, decision: Decision) =>
  db.transaction(async tx => {
    const { crewId, userId, leaderId } = decision;
    const member = await lockAsLeader(tx, decision);
    if (userId === leaderId)
      throw conflict('is_the_leader', 'A leader leaves the crew instead.');
    const row = memberRow(crewId, userId);
    if (member?.status === 'pending') await tx.delete(crewMembers).where(row);
    if (member?.status !== 'active') return;
    await tx.update(crewMembers).set({ status: 'removed' }).where(row);
    await withdrawFromFlashRuns(tx, crewId, userId);
  });
