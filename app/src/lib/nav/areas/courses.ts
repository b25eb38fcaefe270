import { AddSpotScene } from '~/views/scenes/add-spot';
import { CourseDetailScene } from '~/views/scenes/course-detail';
import { MyCoursesScene } from '~/views/scenes/my-courses';
import { MySpotsScene } from '~/views/scenes/my-spots';
import { SavedCoursesScene } from '~/views/scenes/saved-courses';
import type { Area } from '../area';

export type CoursesRoutes = {
  CourseDetail: { id: string; key?: string };
  SavedCourses: undefined;
  MyCourses: undefined;
  MySpots: undefined;
  /** `lat` and `lng` say where the map opens. */
  AddSpot: { lat: string; lng: string } | undefined;
};

export const coursesArea: Area<CoursesRoutes> = {
  screens: {
    CourseDetail: {
      scene: CourseDetailScene,
      title: t => t('Course'),
      path: 'courses/:id',
      alias: ['c/:id'],
      public: true,
    },
    SavedCourses: {
      scene: SavedCoursesScene,
      title: t => t('Saved courses'),
      path: 'me/saved',
    },
    MyCourses: {
      scene: MyCoursesScene,
      title: t => t('My courses'),
      path: 'me/courses',
    },
    MySpots: {
      scene: MySpotsScene,
      title: t => t('My spots'),
      path: 'me/spots',
    },
    AddSpot: {
      scene: AddSpotScene,
      title: t => t('Add a spot'),
      path: 'spots/new',
      modal: true,
    },
  },
};
