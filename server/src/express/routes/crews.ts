import type { Routes } from '../endpoints.ts';

export const crewsRoutes: Routes = {};
