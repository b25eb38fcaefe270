import { createAction } from '@reduxjs/toolkit';

export const signedOut = createAction('account/signedOut');

/** Comes before `signedOut`. Whatever the phone still holds for this user is to go. */
export const accountDeleted = createAction<{ userId: string }>(
  'account/deleted',
);
