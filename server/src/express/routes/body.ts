import { deleteMe } from '../../controllers/account-deletion.ts';
import {
  createBodyEntry,
  deleteBodyEntry,
  listBodyEntries,
} from '../../controllers/body-entries.ts';
import { getFitness } from '../../controllers/fitness.ts';
import type { Routes } from '../endpoints.ts';

export const bodyRoutes: Routes = {
  'delete /me': deleteMe,
  'get /me/fitness': getFitness,
  'get /me/body-entries': listBodyEntries,
  'post /body-entries': createBodyEntry,
  'delete /body-entries/:id': deleteBodyEntry,
};
