import {
  describeRoute,
  getCoverage,
  getTile,
  snapRoute,
  suggestLoops,
} from '../../controllers/paths.ts';
import { acceptJson, MB } from '../bodies.ts';
import type { Routes } from '../endpoints.ts';

export const pathsRoutes: Routes = {
  'post /routes/snap': acceptJson(MB / 4, snapRoute),
  'post /routes/loops': suggestLoops,
  'post /routes/describe': acceptJson(5 * MB, describeRoute),
  'get /paths': getCoverage,
  'get /paths/tiles/:z/:x/:y': getTile,
};
