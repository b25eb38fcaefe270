import type { AddSamples } from './context.ts';

export const addCoursesSamples: AddSamples = async () => {};
