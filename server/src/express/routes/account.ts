import { signInWithEmail, signOut } from '../../controllers/auth.ts';
import { getMe, updateMe } from '../../controllers/me.ts';
import { getConfig, getHealth } from '../../controllers/status.ts';
import type { Routes } from '../endpoints.ts';

export const accountRoutes: Routes = {
  'get /health': getHealth,
  'get /config': getConfig,
  'post /auth/email': signInWithEmail,
  'post /auth/sign-out': signOut,
  'get /me': getMe,
  'patch /me': updateMe,
};
