import type { AddSamples } from './context.ts';

export const addRunsSamples: AddSamples = async () => {};
