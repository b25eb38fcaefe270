import type { PayloadAction } from '@reduxjs/toolkit';
import { userSchema, type User } from '@route-crew/core/account/user';
import { z } from 'zod';
import { createStoredSlice } from './stored-slice';

/** The user as last seen, so that the app opens offline. The token is in the keychain. */
export const session = createStoredSlice({
  name: 'session',
  schema: z.object({ user: userSchema.nullable() }),
  initialState: { user: null },
  clearedOn: 'sign-out',
  reducers: {
    began: (_, { payload }: PayloadAction<User>) => ({ user: payload }),
    /** A late answer about someone who has signed out is ignored. */
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});
