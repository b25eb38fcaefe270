import type { Routes } from '../endpoints.ts';

export const coursesRoutes: Routes = {};
