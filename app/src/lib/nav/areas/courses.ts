import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type CoursesRoutes = {
  CourseDetail: { id: string; key?: string };
  SavedCourses: undefined;
  MyCourses: undefined;
  MySpots: undefined;
};

export const coursesArea: Area<CoursesRoutes> = {
  screens: {
    CourseDetail: {
      scene: UpcomingScene,
      title: t => t('Course'),
      path: 'courses/:id',
      alias: ['c/:id'],
      public: true,
    },
    SavedCourses: {
      scene: UpcomingScene,
      title: t => t('Saved courses'),
      path: 'me/saved',
    },
    MyCourses: {
      scene: UpcomingScene,
      title: t => t('My courses'),
      path: 'me/courses',
    },
    MySpots: {
      scene: UpcomingScene,
      title: t => t('My spots'),
      path: 'me/spots',
    },
  },
};
