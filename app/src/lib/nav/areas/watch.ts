import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type WatchRoutes = {
  Watches: undefined;
};

export const watchArea: Area<WatchRoutes> = {
  screens: {
    Watches: {
      scene: UpcomingScene,
      title: t => t('Watches'),
      path: 'settings/watches',
    },
  },
};
