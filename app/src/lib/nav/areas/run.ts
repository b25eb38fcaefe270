import { MyRunsScene } from '~/views/scenes/my-runs';
import { RunLiveScene } from '~/views/scenes/run-live';
import { RunStartScene } from '~/views/scenes/run-start';
import { RunSummaryScene } from '~/views/scenes/run-summary';
import { RunNotice } from '~/views/scenes/run/notice';
import { RunWatcher } from '~/views/scenes/run/watcher';
import type { Area } from '../area';

export type RunRoutes = {
  /** With no course it is a free run. */
  RunStart:
    { courseId?: string; key?: string; flashRunId?: string } | undefined;
  RunLive: undefined;
  RunSummary: { id: string };
  MyRuns: undefined;
};

export const runArea: Area<RunRoutes> = {
  screens: {
    RunStart: {
      scene: RunStartScene,
      title: t => t('Ready to run'),
      path: 'start',
    },
    // Public, since signing out never stops a recording.
    RunLive: {
      scene: RunLiveScene,
      title: t => t('Run'),
      path: 'live',
      public: true,
      fullScreen: true,
    },
    RunSummary: {
      scene: RunSummaryScene,
      title: t => t('Run summary'),
      path: 'runs/:id',
    },
    MyRuns: { scene: MyRunsScene, title: t => t('My runs'), path: 'me/runs' },
  },
  TabBarNotice: RunNotice,
  Watcher: RunWatcher,
};
