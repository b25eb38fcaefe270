import { ProfileScene } from '~/views/scenes/profile';
import { SettingsScene } from '~/views/scenes/settings';
import { SignedInReturn } from '~/views/scenes/sign-in/return';
import { UserWatcher } from '~/views/scenes/sign-in/user-watcher';
import type { Area } from '../area';

export type AccountRoutes = {
  /** For a public screen to send a visitor to. It closes by itself once they have signed in. */
  SignIn: undefined;
  Settings: undefined;
  Profile: undefined;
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
    Settings: {
      scene: SettingsScene,
      title: t => t('Settings'),
      path: 'settings',
    },
    Profile: {
      scene: ProfileScene,
      title: t => t('Profile'),
      path: 'settings/profile',
    },
  },
};
