import type { AddSamples } from './context.ts';

export const addCrewsSamples: AddSamples = async () => {};
