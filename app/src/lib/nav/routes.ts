import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from './areas/account';
import type { CoursesRoutes } from './areas/courses';
import type { CrewsRoutes } from './areas/crews';
import type { EditorRoutes } from './areas/editor';
import type { RentalRoutes } from './areas/rental';
import type { RunRoutes } from './areas/run';
import type { WatchRoutes } from './areas/watch';

export type TabRoutes = Record<
  'Courses' | 'Crews' | 'Run' | 'Body' | 'Me',
  undefined
>;

export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  CoursesRoutes &
  CrewsRoutes &
  EditorRoutes &
  RentalRoutes &
  RunRoutes &
  WatchRoutes;
