import type { PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStoredSlice } from './stored-slice';

/** How far back a catch-up reads. Twice as many ids are kept, so that none comes round again. */
export const CATCH_UP_COUNT = 100;
const MOST_NOTICES = 3;

const noticeSchema = z.object({
  flashRunId: z.string(),
  cancelled: z.boolean(),
  title: z.string(),
  startsAt: z.string(),
});
export type FlashRunNotice = z.infer<typeof noticeSchema>;

export const inbox = createStoredSlice({
  name: 'inbox',
  schema: z.object({
    deviceId: z.string(),
    heardIds: z.array(z.string()),
    /** Waiting to be seen in the app, latest first. One for each flash run. */
    notices: z.array(noticeSchema),
  }),
  initialState: { deviceId: randomUUID(), heardIds: [], notices: [] },
  clearedOn: 'sign-out',
  reducers: {
    heard(state, { payload }: PayloadAction<string[]>) {
      state.heardIds = [...state.heardIds, ...payload].slice(
        -2 * CATCH_UP_COUNT,
      );
    },
    raised(state, { payload }: PayloadAction<FlashRunNotice>) {
      state.notices = [
        payload,
        ...state.notices.filter(old => old.flashRunId !== payload.flashRunId),
      ].slice(0, MOST_NOTICES);
    },
    dismissed(state, { payload }: PayloadAction<string>) {
      state.notices = state.notices.filter(old => old.flashRunId !== payload);
    },
  },
});
