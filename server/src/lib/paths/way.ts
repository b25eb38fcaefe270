/** How the map draws a way. */
export type DrawnKind =
  'major' | 'street' | 'foot' | 'cycle' | 'trail' | 'steps';

interface Traits {
  /** What a metre costs when joining taps. Near 1, since an author expects the direct way. */
  cost: number;
  /** What it costs on top of that when we choose the route, as for a loop. */
  dislike: number;
  /** How much it looks like the way ahead to someone at a fork: 0 not at all, 3 most. */
  prominence: number;
  drawnAs: DrawnKind;
  minZoom: number;
}

// prettier-ignore
export const ROLES = {
  artery:   { cost: 1.15, dislike: 2,   prominence: 3, drawnAs: 'major',  minZoom: 8 },
  road:     { cost: 1.08, dislike: 1.6, prominence: 3, drawnAs: 'major',  minZoom: 10 },
  street:   { cost: 1.03, dislike: 1.3, prominence: 2, drawnAs: 'street', minZoom: 12 },
  service:  { cost: 1.06, dislike: 1.5, prominence: 1, drawnAs: 'street', minZoom: 13 },
  driveway: { cost: 1.15, dislike: 2,   prominence: 0, drawnAs: 'street', minZoom: 14 },
  cycleway: { cost: 1,    dislike: 1,   prominence: 1, drawnAs: 'cycle',  minZoom: 12 },
  footway:  { cost: 1,    dislike: 1,   prominence: 1, drawnAs: 'foot',   minZoom: 12 },
  trail:    { cost: 1,    dislike: 1,   prominence: 1, drawnAs: 'trail',  minZoom: 12 },
  sidewalk: { cost: 1,    dislike: 1.3, prominence: 1, drawnAs: 'foot',   minZoom: 14 },
  crossing: { cost: 1.05, dislike: 1.5, prominence: 0, drawnAs: 'foot',   minZoom: 14 },
  square:   { cost: 1.05, dislike: 1.6, prominence: 0, drawnAs: 'foot',   minZoom: 14 },
  passage:  { cost: 1.15, dislike: 3,   prominence: 0, drawnAs: 'foot',   minZoom: 14 },
  steps:    { cost: 1.15, dislike: 4,   prominence: 0, drawnAs: 'steps',  minZoom: 14 },
} as const satisfies Record<string, Traits>;

export type Role = keyof typeof ROLES;

/** What we keep of an OpenStreetMap way's tags. Ways that agree on all of it share one record. */
export interface Way {
  role: Role;
  surface: 'paved' | 'trail' | 'track';
  name?: string;
  tunnel?: true;
}

export const AREA_KINDS = ['water', 'park'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];
