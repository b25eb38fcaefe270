import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type EditorRoutes = {
  /** With an id it reshapes that course. `lat` and `lng` say where the map opens. */
  CourseEditor:
    | {
        id?: string;
        start?: 'draw' | 'loop' | 'gpx';
        lat?: string;
        lng?: string;
      }
    | undefined;
};

export const editorArea: Area<EditorRoutes> = {
  screens: {
    CourseEditor: {
      scene: UpcomingScene,
      title: t => t('Course editor'),
      path: 'editor',
    },
  },
};
