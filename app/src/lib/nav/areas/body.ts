import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type BodyRoutes = {
  Settings: undefined;
};

export const bodyArea: Area<BodyRoutes> = {
  screens: {
    Settings: {
      scene: UpcomingScene,
      title: t => t('Settings'),
      path: 'settings',
    },
  },
};
