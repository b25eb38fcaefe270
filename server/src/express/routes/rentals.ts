import type { Routes } from '../endpoints.ts';

export const rentalsRoutes: Routes = {};
