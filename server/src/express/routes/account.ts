import {
  findAccount,
  getAccount,
  resetAccountPassword,
  restoreAccount,
  suspendAccount,
  voidAccountXp,
} from '../../controllers/admin-users.ts';
import {
  createNonce,
  signInWithEmail,
  signInWithProvider,
  signOut,
} from '../../controllers/auth.ts';
import { getMe, updateMe, updatePassword } from '../../controllers/me.ts';
import {
  getNotifications,
  streamNotifications,
} from '../../controllers/notifications.ts';
import { getConfig, getHealth } from '../../controllers/status.ts';
import type { Routes } from '../endpoints.ts';

export const accountRoutes: Routes = {
  'get /health': getHealth,
  'get /config': getConfig,
  'post /auth/email': signInWithEmail,
  'post /auth/nonce': createNonce,
  'post /auth/oauth': signInWithProvider,
  'post /auth/sign-out': signOut,
  'get /me': getMe,
  'patch /me': updateMe,
  'put /me/password': updatePassword,
  'get /notifications': getNotifications,
  'get /notifications/stream': streamNotifications,
  'get /admin/users': findAccount,
  'get /admin/users/:id': getAccount,
  'post /admin/users/:id/reset-password': resetAccountPassword,
  'put /admin/users/:id/suspension': suspendAccount,
  'delete /admin/users/:id/suspension': restoreAccount,
  'post /admin/users/:id/void-xp': voidAccountXp,
};
