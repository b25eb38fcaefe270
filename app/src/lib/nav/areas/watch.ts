import { WatchesScene } from '~/views/scenes/watches';
import type { Area } from '../area';

export type WatchRoutes = {
  Watches: undefined;
};

export const watchArea: Area<WatchRoutes> = {
  screens: {
    Watches: {
      scene: WatchesScene,
      title: t => t('Watches'),
      path: 'settings/watches',
    },
  },
};
