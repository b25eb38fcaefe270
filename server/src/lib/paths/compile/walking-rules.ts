import { userText } from '@route-crew/core/text/user-text';
import type { Tags } from '../osm/elements.ts';
import type { AreaKind, Role, Way } from '../way.ts';

/** The keys that the rules below read. The reader drops the rest. */
export const NODE_KEYS = new Set(['barrier', 'foot', 'access']);
// prettier-ignore
export const WAY_KEYS = new Set([
  'highway', 'foot', 'access', 'motorroad', 'area', 'service', 'footway', 'indoor', 'tunnel',
  'name', 'surface', 'tracktype', 'leisure', 'sport', 'natural', 'waterway', 'landuse',
]);

const words = (list: string) => new Set<string | undefined>(list.split(' '));

const HIGHWAY_ROLES = new Map<string | undefined, Role>(
  (
    [
      ['artery', 'trunk trunk_link primary primary_link'],
      ['road', 'secondary secondary_link tertiary tertiary_link'],
      ['street', 'residential unclassified living_street road'],
      ['service', 'service'],
      ['cycleway', 'cycleway'],
      ['footway', 'footway pedestrian'],
      ['trail', 'path track bridleway'],
      ['passage', 'platform corridor elevator'],
      ['steps', 'steps'],
    ] as const
  ).flatMap(([role, highways]) =>
    highways.split(' ').map(highway => [highway, role] as const),
  ),
);

const DENIED = words('no private military');
const DRIVEWAYS = words('driveway parking_aisle drive-through');
const SOLID_BARRIERS = words('wall fence');
const TRACK_SURFACES = words('tartan rubber');
const LOOSE_SURFACES = words(
  'unpaved compacted fine_gravel gravel pebblestone rock ground dirt earth grass mud sand woodchips',
);
const PARKS = words('park garden nature_reserve');
const GREEN_LAND = words('forest recreation_ground village_green');

/** A name is stored in turns and spoken, so it meets the rules of typed text. */
const nameSchema = userText(1, 100).optional().catch(undefined);

/** `foot` overrides `access`, either way. */
const deniesWalking = ({ foot, access }: Tags) => DENIED.has(foot ?? access);

const isRunningTrack = ({ leisure, sport }: Tags) =>
  leisure === 'track' && /running|athletics/.test(sport ?? '');

function roleOf(tags: Tags): Role | undefined {
  const role = HIGHWAY_ROLES.get(tags.highway);
  if (!role) return isRunningTrack(tags) ? 'footway' : undefined;
  if (role === 'steps' || role === 'passage') return role;
  if (tags.indoor === 'yes') return 'passage';
  if (tags.area === 'yes') return 'square';
  if (tags.footway === 'sidewalk') return 'sidewalk';
  if (tags.footway === 'crossing') return 'crossing';
  return role === 'service' && DRIVEWAYS.has(tags.service) ? 'driveway' : role;
}

function surfaceOf(tags: Tags, role: Role): Way['surface'] {
  if (isRunningTrack(tags) || TRACK_SURFACES.has(tags.surface)) return 'track';
  if (tags.surface) return LOOSE_SURFACES.has(tags.surface) ? 'trail' : 'paved';
  return role === 'trail' && tags.tracktype !== 'grade1' ? 'trail' : 'paved';
}

/** What a way is to a runner, or null if they cannot use it. `oneway` binds only traffic. */
export function walkableWay(tags: Tags): Way | null {
  const role = roleOf(tags);
  if (!role || deniesWalking(tags)) return null;
  if (tags.motorroad === 'yes' && !tags.foot) return null;
  const name = tags.name && nameSchema.parse(tags.name);
  return {
    role,
    surface: surfaceOf(tags, role),
    ...(name && { name }),
    ...(tags.tunnel === 'yes' && { tunnel: true }),
  };
}

/** Gates and bollards let a runner through. A wall does so only where its tags say it. */
export const blocksWalking = (tags: Tags): boolean =>
  tags.barrier !== undefined &&
  (deniesWalking(tags) ||
    (SOLID_BARRIERS.has(tags.barrier) && !tags.foot && !tags.access));

export function areaKind(tags: Tags): AreaKind | null {
  if (
    tags.natural === 'water' ||
    tags.waterway === 'riverbank' ||
    tags.landuse === 'reservoir'
  ) {
    return 'water';
  }
  const green =
    PARKS.has(tags.leisure) ||
    GREEN_LAND.has(tags.landuse) ||
    tags.natural === 'wood';
  return green ? 'park' : null;
}
