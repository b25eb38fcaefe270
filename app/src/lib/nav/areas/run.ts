import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type RunRoutes = {
  /** With no course it is a free run. */
  RunStart:
    { courseId?: string; key?: string; flashRunId?: string } | undefined;
  RunSummary: { id: string };
  MyRuns: undefined;
};

export const runArea: Area<RunRoutes> = {
  screens: {
    RunStart: { scene: UpcomingScene, title: t => t('Run'), path: 'start' },
    RunSummary: {
      scene: UpcomingScene,
      title: t => t('Run summary'),
      path: 'runs/:id',
    },
    MyRuns: { scene: UpcomingScene, title: t => t('My runs'), path: 'me/runs' },
  },
};
