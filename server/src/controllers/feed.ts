import { publicUserSchema } from '@route-crew/core/account/user';
import { commentSchema, postSchema } from '@route-crew/core/crew/post';
import { ez } from 'express-zod-api';
import { z } from 'zod';
import { signedIn } from '../express/endpoints.ts';
import {
  addComment,
  deleteComment,
  listComments,
} from '../lib/feed/comments.ts';
import {
  createPost,
  deletePost,
  getPost,
  listPosts,
} from '../lib/feed/posts.ts';
import { nextCursorSchema, pageQuery } from '../lib/paging.ts';
import { sharedRunSchema } from '../lib/runs/shared-run.ts';
import {
  attachedCourseOutput,
  byCrewId,
  byId,
  idInput,
} from './crew-schemas.ts';

const writtenOutput = z.object({
  id: z.guid(),
  authorId: z.guid(),
  author: publicUserSchema,
  text: z.string(),
  createdAt: ez.dateOut(),
});

const postOutput = writtenOutput.extend({
  crewId: z.guid(),
  photoKeys: z.array(z.string()),
  runId: z.guid().nullable(),
  run: sharedRunSchema.nullable(),
  courseId: z.guid().nullable(),
  course: attachedCourseOutput,
  commentCount: z.int(),
});

const commentOutput = writtenOutput.extend({ postId: z.guid() });

export const postPost = signedIn.build({
  summary: 'Post to a crew’s feed',
  input: postSchema.safeExtend({ ...byCrewId.shape, id: idInput.optional() }),
  output: postOutput,
  handler: ({ input, ctx }) => createPost(ctx.db, ctx.user.id, input),
});

export const getPosts = signedIn.build({
  summary: 'A crew’s feed, newest first',
  input: pageQuery.extend(byCrewId.shape),
  output: z.object({
    posts: z.array(postOutput),
    nextCursor: nextCursorSchema,
  }),
  handler: ({ input, ctx }) =>
    listPosts(ctx.db, input.crewId, ctx.user.id, input),
});

export const getOnePost = signedIn.build({
  summary: 'A post',
  input: byId,
  output: postOutput,
  handler: ({ input, ctx }) => getPost(ctx.db, input.id, ctx.user.id),
});

export const deleteOnePost = signedIn.buildVoid({
  summary: 'Delete a post with its photos and comments',
  input: byId,
  handler: ({ input, ctx }) => deletePost(ctx.services, input.id, ctx.user.id),
});

export const postComment = signedIn.build({
  summary: 'Comment on a post',
  input: commentSchema.extend({ postId: idInput, id: idInput.optional() }),
  output: commentOutput,
  handler: ({ input, ctx }) => addComment(ctx.db, ctx.user.id, input),
});

export const getComments = signedIn.build({
  summary: 'A post’s comments, oldest first',
  input: pageQuery.extend({ postId: idInput }),
  output: z.object({
    comments: z.array(commentOutput),
    nextCursor: nextCursorSchema,
  }),
  handler: ({ input, ctx }) =>
    listComments(ctx.db, input.postId, ctx.user.id, input),
});

export const deleteOneComment = signedIn.buildVoid({
  summary: 'Delete a comment',
  input: byId,
  handler: ({ input, ctx }) => deleteComment(ctx.db, input.id, ctx.user.id),
});
