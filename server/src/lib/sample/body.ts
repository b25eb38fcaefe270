import type { AddSamples } from './context.ts';

export const addBodySamples: AddSamples = async () => {};
