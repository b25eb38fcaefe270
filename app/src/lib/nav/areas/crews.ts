import { PushWatcher } from '~/views/components/push-watcher';
import { CrewScene } from '~/views/scenes/crew';
import { CrewCreateScene } from '~/views/scenes/crew-create';
import { FlashRunScene } from '~/views/scenes/flash-run';
import { FlashRunCreateScene } from '~/views/scenes/flash-run-create';
import { PostScene } from '~/views/scenes/post';
import { PostComposeScene } from '~/views/scenes/post-compose';
import type { Area } from '../area';

export type CrewsRoutes = {
  Crew: { id: string; tab?: string };
  CrewCreate: undefined;
  FlashRun: { id: string };
  FlashRunCreate: { crewId: string };
  Post: { id: string };
  /** With no crew it asks which one. */
  PostCompose:
    { crewId?: string; runId?: string; courseId?: string } | undefined;
};

export const crewsArea: Area<CrewsRoutes> = {
  Watcher: PushWatcher,
  screens: {
    Crew: { scene: CrewScene, title: t => t('Crew'), path: 'crews/:id' },
    CrewCreate: {
      scene: CrewCreateScene,
      title: t => t('New crew'),
      path: 'new-crew',
      modal: true,
    },
    FlashRun: {
      scene: FlashRunScene,
      title: t => t('Flash run'),
      path: 'flash-runs/:id',
    },
    FlashRunCreate: {
      scene: FlashRunCreateScene,
      title: t => t('New flash run'),
      path: 'crews/:crewId/new-flash-run',
      modal: true,
    },
    Post: { scene: PostScene, title: t => t('Crew post'), path: 'posts/:id' },
    PostCompose: {
      scene: PostComposeScene,
      title: t => t('New post'),
      path: 'post',
      modal: true,
    },
  },
};
