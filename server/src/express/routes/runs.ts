import {
  createRun,
  getMyRuns,
  getRun,
  getRunGpx,
  removeRun,
} from '../../controllers/runs.ts';
import { acceptJson, MB } from '../bodies.ts';
import type { Routes } from '../endpoints.ts';

export const runsRoutes: Routes = {
  // Room for 24 hours of points with every digit written out.
  'post /runs': acceptJson(16 * MB, createRun),
  'get /runs/:id': getRun,
  'get /runs/:id/gpx': getRunGpx,
  'delete /runs/:id': removeRun,
  'get /me/runs': getMyRuns,
};
