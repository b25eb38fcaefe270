import { TURNAROUND_DEG } from '@route-crew/core/course/find-turns';
import type { Turn } from '@route-crew/core/course/turn';
import { pointAt, type MeasuredLine } from '@route-crew/core/geo/line';
import { wayOf, type Network } from '../network.ts';
import { placesNear } from '../routing/places.ts';
import { ROLES } from '../way.ts';
import type { Match } from './match-line.ts';

/** A street is named if the line is on it between these distances from the turn. */
const FROM_M = 8;
const TO_M = 45;
/** A nameless path is a street's sidewalk if it keeps this near it, this evenly, for this long. */
const BESIDE_M = 16;
const DRIFT_M = 6;
const ALONGSIDE_M = 25;

/** The street that a stretch runs along the side of. */
function streetBeside(
  network: Network,
  line: MeasuredLine,
  fromM: number,
  toM: number,
): string | undefined {
  const streetsNear = (atM: number) =>
    placesNear(network, pointAt(line, atM), BESIDE_M).flatMap(
      ({ chain, offM }) => {
        const { role, name, tunnel } = wayOf(network, chain);
        return name && !tunnel && ROLES[role].prominence >= 2
          ? { name, offM }
          : [];
      },
    );
  const [atEnd] = streetsNear(toM);
  const atStart =
    atEnd && streetsNear(fromM).find(({ name }) => name === atEnd.name);
  return atStart && Math.abs(atStart.offM - atEnd.offM) <= DRIFT_M
    ? atEnd.name
    : undefined;
}

/** The name that most of a stretch of the line lies on, or else beside. */
function streetBetween(
  network: Network,
  line: MeasuredLine,
  { chains, spacingM }: Match,
  fromM: number,
  toM: number,
): string | undefined {
  const under = chains.subarray(
    Math.max(0, Math.ceil(fromM / spacingM)),
    Math.max(0, Math.floor(toM / spacingM) + 1),
  );
  const names = Array.from(under, chain =>
    chain < 0 ? undefined : wayOf(network, chain).name,
  );
  const own = names.find(
    name =>
      name && names.filter(other => other === name).length * 2 >= names.length,
  );
  if (own || under.includes(-1) || toM - fromM < ALONGSIDE_M) return own;
  return streetBeside(network, line, fromM, toM);
}

/** The street that a turn leads onto, before the next turn comes at `nextM`. */
export function streetAfter(
  network: Network,
  line: MeasuredLine,
  match: Match,
  turn: Turn,
  nextM: number,
): string | undefined {
  if (Math.abs(turn.angleDeg ?? 0) >= TURNAROUND_DEG) return undefined;
  const atM = turn.distFromStartM;
  const street = streetBetween(
    network,
    line,
    match,
    atM + FROM_M,
    Math.min(atM + TO_M, nextM),
  );
  // A bend in the street that one is on does not lead onto it.
  const staysOn =
    street &&
    street === streetBetween(network, line, match, atM - TO_M, atM - FROM_M);
  return staysOn ? undefined : street;
}
