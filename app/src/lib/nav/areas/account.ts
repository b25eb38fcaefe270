import { SignedInReturn } from '~/views/scenes/sign-in/return';
import { UserWatcher } from '~/views/scenes/sign-in/user-watcher';
import type { Area } from '../area';

export type AccountRoutes = {
  /** For a public screen to send a visitor to. It closes by itself once they have signed in. */
  SignIn: undefined;
};

export const accountArea: Area<AccountRoutes> = {
  Watcher: UserWatcher,
  screens: {
    SignIn: {
      scene: SignedInReturn,
      title: t => t('Sign in'),
      path: 'sign-in',
      modal: true,
    },
  },
};
