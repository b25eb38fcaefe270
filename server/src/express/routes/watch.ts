import type { Routes } from '../endpoints.ts';

export const watchRoutes: Routes = {};
