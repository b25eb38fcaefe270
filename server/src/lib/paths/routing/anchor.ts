import type { LatLng } from '@route-crew/core/geo/point';
import { pieceOf, wayOf, type Network } from '../network.ts';
import { placesNear, type Place } from './places.ts';

/** A tap reaches a path this far away. */
const REACH_M = 50;
/** Most taps are this near a path, and a small box is searched much sooner. */
const FIRST_REACH_M = 4;
/** A connected piece shorter than this is a scrap: a courtyard, or a platform mapped by itself. */
const SCRAP_M = 2000;

const leadsSomewhere = (network: Network, { chain }: Place): boolean =>
  network.pieces.lengthM[pieceOf(network, chain)]! >= SCRAP_M ||
  wayOf(network, chain).surface === 'track';

/**
 * Where a tap lands: on the nearest path, or on a scrap if there is nothing else.
 * It depends on the tap alone, so legs that are asked for one by one meet exactly.
 */
export function anchorOf(
  network: Network,
  tap: LatLng,
  reachM = REACH_M,
): Place | undefined {
  const usable = (place: Place) => leadsSomewhere(network, place);
  const close = placesNear(network, tap, FIRST_REACH_M).find(usable);
  if (close) return close;
  const places = placesNear(network, tap, reachM);
  return places.find(usable) ?? places[0];
}

/** The nearest places to two taps that lie on one connected piece. */
export function placesOnSharedPiece(
  network: Network,
  from: LatLng,
  to: LatLng,
): [Place, Place] | undefined {
  const ends = placesNear(network, to, REACH_M);
  let best: [Place, Place] | undefined;
  for (const start of placesNear(network, from, REACH_M)) {
    const piece = pieceOf(network, start.chain);
    const end = ends.find(({ chain }) => pieceOf(network, chain) === piece);
    if (end && (!best || start.offM + end.offM < best[0].offM + best[1].offM)) {
      best = [start, end];
    }
  }
  return best;
}
