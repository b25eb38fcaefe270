import type { Routes } from '../endpoints.ts';

export const bodyRoutes: Routes = {};
