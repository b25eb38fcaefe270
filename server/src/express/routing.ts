import type { Routes } from './endpoints.ts';
import { accountRoutes } from './routes/account.ts';
import { bodyRoutes } from './routes/body.ts';
import { coursesRoutes } from './routes/courses.ts';
import { crewsRoutes } from './routes/crews.ts';
import { pathsRoutes } from './routes/paths.ts';
import { rentalsRoutes } from './routes/rentals.ts';
import { runsRoutes } from './routes/runs.ts';
import { watchRoutes } from './routes/watch.ts';

export const routing: Routes = {
  ...accountRoutes,
  ...pathsRoutes,
  ...coursesRoutes,
  ...runsRoutes,
  ...rentalsRoutes,
  ...crewsRoutes,
  ...bodyRoutes,
  ...watchRoutes,
};
