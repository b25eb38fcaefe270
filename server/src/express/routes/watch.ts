import {
  createPairing,
  createWatch,
  deleteWatch,
  getPairing,
  getWatches,
} from '../../controllers/watches.ts';
import type { Routes } from '../endpoints.ts';

export const watchRoutes: Routes = {
  'post /watch-pairings': createPairing,
  'get /watch-pairings/current': getPairing,
  'post /me/watches': createWatch,
  'get /me/watches': getWatches,
  'delete /me/watches/:id': deleteWatch,
};
