import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type CrewsRoutes = {
  /** With no crew it asks which one. */
  PostCompose: { crewId?: string; runId?: string; courseId?: string };
};

export const crewsArea: Area<CrewsRoutes> = {
  screens: {
    PostCompose: {
      scene: UpcomingScene,
      title: t => t('New post'),
      path: 'post',
      modal: true,
    },
  },
};
