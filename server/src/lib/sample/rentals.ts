import type { AddSamples } from './context.ts';

export const addRentalsSamples: AddSamples = async () => {};
