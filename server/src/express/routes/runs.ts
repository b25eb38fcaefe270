import type { Routes } from '../endpoints.ts';

export const runsRoutes: Routes = {};
