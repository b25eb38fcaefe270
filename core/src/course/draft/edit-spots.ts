import type { Sketch, SketchSpot } from './sketch.ts';

/** Adds a spot, or changes the one with its id. */
export const putSpot = (sketch: Sketch, spot: SketchSpot): Sketch => ({
  ...sketch,
  spots: sketch.spots.some(({ id }) => id === spot.id)
    ? sketch.spots.map(other => (other.id === spot.id ? spot : other))
    : [...sketch.spots, spot],
});

export const removeSpot = (sketch: Sketch, id: string): Sketch => ({
  ...sketch,
  spots: sketch.spots.filter(spot => spot.id !== id),
});
