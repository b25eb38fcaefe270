import { signInSchema } from '@route-crew/core/account/credentials';
import { z } from 'zod';
import { anyone, signedInOrWatch } from '../express/endpoints.ts';
import { checkCredentials, register } from '../lib/auth/email.ts';
import { endSession, startSession } from '../lib/auth/sessions.ts';
import { userOutput } from './user-output.ts';

const signedInSchema = z.object({ token: z.string(), user: userOutput });

export const signInWithEmail = anyone.build({
  summary: 'Sign in, or register with create: true',
  input: signInSchema
    .extend({ create: z.boolean().optional() })
    .refine(({ create, password }) => !create || password.length >= 8, {
      path: ['password'],
      message: 'Use at least 8 characters',
    }),
  output: signedInSchema,
  handler: async ({ input, ctx: { db } }) => {
    const user = await (input.create ? register : checkCredentials)(db, input);
    return { token: await startSession(db, user.id), user };
  },
});

export const signOut = signedInOrWatch.buildVoid({
  summary: 'End this session',
  handler: ({ ctx }) => endSession(ctx.db, ctx.session.id),
});
