import { CourseEditorScene } from '~/views/scenes/course-editor';
import { CourseEditorDetailsScene } from '~/views/scenes/course-editor-details';
import { OpenedFileWatcher } from '~/views/scenes/course-editor/import/opened-file-watcher';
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
  CourseEditorDetails: { id?: string } | undefined;
};

export const editorArea: Area<EditorRoutes> = {
  screens: {
    CourseEditor: {
      scene: CourseEditorScene,
      title: t => t('Course editor'),
      path: 'editor',
    },
    CourseEditorDetails: {
      scene: CourseEditorDetailsScene,
      title: t => t('Course details'),
      path: 'editor/details',
    },
  },
  Watcher: OpenedFileWatcher,
};
