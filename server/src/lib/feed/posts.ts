import type { PostInput } from '@route-crew/core/crew/post';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { createOnce } from '../create-once.ts';
import { requireAttachable, withCourses } from '../crews/attached-courses.ts';
import {
  activeIn,
  findMembership,
  lockAsMember,
  lockCrew,
  requireMember,
} from '../crews/membership.ts';
import { nextInstant } from '../db/next-instant.ts';
import { comments } from '../db/schema/comments.ts';
import { posts } from '../db/schema/posts.ts';
import { users } from '../db/schema/users.ts';
import type { Db, Tx } from '../db/types.ts';
import { forbidden, notFound } from '../errors.ts';
import { pageByTime, type PageQuery } from '../paging.ts';
import { attachPhotos } from '../photos/photos.ts';
import { detachPhotos, removeDiscardedPhotos } from '../photos/removal.ts';
import { findSharedRuns, ownsRun } from '../runs/shared-run.ts';
import type { Services } from '../services.ts';
import { publicUserColumns } from '../users/users.ts';

const selectPosts = (db: Db) =>
  db
    .select({
      ...getTableColumns(posts),
      author: publicUserColumns,
      commentCount: sql<number>`(select count(*)::int from ${comments} where ${eq(comments.postId, posts.id)})`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId));

type Selected = Awaited<ReturnType<typeof selectPosts>>[number];

async function withAttachments(db: Db, rows: Selected[], userId: string) {
  const runs = await findSharedRuns(
    db,
    rows.flatMap(post => post.runId ?? []),
  );
  return (await withCourses(db, rows, userId)).map(post => ({
    ...post,
    run: runs.get(post.runId ?? '') ?? null,
  }));
}

async function findPost(db: Db, id: string, userId: string) {
  const rows = await selectPosts(db).where(
    and(eq(posts.id, id), activeIn(posts.crewId, userId)),
  );
  return (await withAttachments(db, rows, userId))[0];
}

export async function getPost(db: Db, id: string, userId: string) {
  const post = await findPost(db, id, userId);
  if (!post) throw notFound('post');
  return post;
}

/** Newest first. */
export async function listPosts(
  db: Db,
  crewId: string,
  userId: string,
  query: PageQuery,
) {
  await requireMember(db, crewId, userId);
  const page = pageByTime(posts.createdAt, posts.id, query);
  const rows = await selectPosts(db)
    .where(and(eq(posts.crewId, crewId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.cut(rows, p => [p.createdAt, p.id]);
  return { posts: await withAttachments(db, items, userId), nextCursor };
}

export const createPost = (
  db: Db,
  authorId: string,
  post: PostInput & { id?: string | undefined; crewId: string },
) =>
  createOnce(db, {
    id: post.id,
    kind: 'post',
    creatorId: authorId,
    async create(tx, id) {
      const { crewId, runId, courseId } = post;
      await lockAsMember(tx, crewId, authorId);
      if (runId && !(await ownsRun(tx, authorId, runId))) throw notFound('run');
      if (courseId) await requireAttachable(tx, courseId, crewId, authorId);
      const createdAt = await nextInstant(
        tx,
        posts.createdAt,
        eq(posts.crewId, crewId),
      );
      await tx.insert(posts).values({ ...post, id, authorId, createdAt });
      await attachPhotos(tx, post.photoKeys, authorId);
    },
    read: (tx, id) => findPost(tx, id, authorId),
  });

/** A post or a comment is deleted by its author, in the crew or not, or by the leader. */
export async function lockForDeleting(
  tx: Tx,
  thing: 'post' | 'comment',
  written: { crewId: string; authorId: string } | undefined,
  userId: string,
): Promise<void> {
  if (!written) throw notFound(thing);
  const crew = await lockCrew(tx, written.crewId, userId);
  if (userId === written.authorId || userId === crew.leaderId) return;
  const member = await findMembership(tx, crew.id, userId);
  throw member?.status === 'active'
    ? forbidden(
        `Only its author or the crew’s leader can delete a ${thing}.`,
        'not_yours_to_delete',
      )
    : notFound(thing);
}

export async function deletePost(
  services: Services,
  id: string,
  userId: string,
): Promise<void> {
  await services.db.transaction(async tx => {
    const [post] = await tx.select().from(posts).where(eq(posts.id, id));
    await lockForDeleting(tx, 'post', post, userId);
    await detachPhotos(tx, eq(posts.id, id));
    await tx.delete(posts).where(eq(posts.id, id));
  });
  await removeDiscardedPhotos(services);
}
