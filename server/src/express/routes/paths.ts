import type { Routes } from '../endpoints.ts';

export const pathsRoutes: Routes = {};
