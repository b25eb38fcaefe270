import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { strokeOf, type MapPalette } from '../../palette';
import { LINE_KINDS, type LineKind } from '../../types';

export const PATHS_SOURCE = 'paths';

const isKind = (...kinds: string[]): ExpressionSpecification => [
  'in',
  ['get', 'kind'],
  ['literal', kinds],
];

/** A width at zooms 11, 15 and 19. */
const widening = (
  town: number,
  street: number,
  door: number,
): ExpressionSpecification =>
  // prettier-ignore
  ['interpolate', ['exponential', 1.5], ['zoom'], 11, town, 15, street, 19, door];

const way = (
  kind: string,
  paint: LineLayerSpecification['paint'],
  id = kind,
): LayerSpecification => ({
  id: `way-${id}`,
  type: 'line',
  source: PATHS_SOURCE,
  'source-layer': 'paths',
  filter: isKind(kind),
  layout: {
    'line-join': 'round',
    'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round',
  },
  paint,
});

/** Footways are drawn as plainly as streets: they are what a runner looks for. */
function groundLayers(palette: MapPalette): LayerSpecification[] {
  const pathWidth = widening(0.3, 1.2, 4);
  const pathOpacity = widening(0.45, 0.9, 1);
  const path = (kind: 'foot' | 'cycle' | 'trail', dash?: number[]) =>
    way(kind, {
      'line-color': palette[kind],
      'line-width': pathWidth,
      'line-opacity': pathOpacity,
      ...(dash && { 'line-dasharray': dash }),
    });
  const road = (kind: 'street' | 'major', width: ExpressionSpecification) =>
    way(kind, { 'line-color': palette[kind], 'line-width': width });
  const edge = (kind: string, width: ExpressionSpecification) =>
    way(
      kind,
      { 'line-color': palette.streetEdge, 'line-width': width },
      `${kind}-edge`,
    );
  return [
    {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': palette.ground },
    },
    ...(['park', 'water'] as const).map((kind): LayerSpecification => ({
      id: kind,
      type: 'fill',
      source: PATHS_SOURCE,
      'source-layer': 'areas',
      filter: isKind(kind),
      paint: { 'fill-color': palette[kind] },
    })),
    edge('street', widening(1, 6, 30)),
    edge('major', widening(2.6, 10, 42)),
    road('street', widening(0.5, 4.4, 27)),
    road('major', widening(1.6, 8, 39)),
    path('foot'),
    path('cycle'),
    path('trail', [3, 1.5]),
    way('steps', {
      'line-color': palette.foot,
      'line-width': widening(0.5, 3.5, 10),
      'line-dasharray': [0.35, 0.35],
    }),
  ];
}

const names = (
  palette: MapPalette,
  minzoom: number,
  ...kinds: string[]
): LayerSpecification => ({
  id: `names-${minzoom}`,
  type: 'symbol',
  source: PATHS_SOURCE,
  'source-layer': 'paths',
  minzoom,
  filter: isKind(...kinds),
  layout: {
    'symbol-placement': 'line',
    'text-field': ['get', 'name'],
    // With no glyph server, MapLibre draws text in the browser's own fonts.
    'text-font': ['Roboto', 'Helvetica Neue', 'Segoe UI', 'Arial'],
    'text-size': widening(10, 11.5, 15),
    'text-max-angle': 30,
  },
  paint: {
    'text-color': palette.name,
    'text-halo-color': palette.ground,
    'text-halo-width': 1.5,
  },
});

function lineLayers(kind: LineKind, palette: MapPalette): LayerSpecification[] {
  const { colour, width, edgeWidth, dash } = strokeOf(kind, palette);
  const layout = {
    'line-join': 'round',
    'line-cap': dash ? 'butt' : 'round',
  } as const;
  return [
    {
      id: `${kind}-edge`,
      type: 'line',
      source: kind,
      layout,
      paint: { 'line-color': palette.routeEdge, 'line-width': edgeWidth },
    },
    {
      id: kind,
      type: 'line',
      source: kind,
      layout,
      paint: {
        'line-color': colour,
        'line-width': width,
        ...(dash && { 'line-dasharray': dash.map(length => length / width) }),
      },
    },
    {
      id: `${kind}-arrows`,
      type: 'symbol',
      source: kind,
      filter: ['==', ['get', 'arrows'], true],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 60,
        'icon-image': kind,
        'icon-rotate': 90,
        'icon-padding': 6,
      },
    },
  ];
}

export const mapStyle = (
  palette: MapPalette,
  tilesUrl: string,
): StyleSpecification => ({
  version: 8,
  sources: {
    [PATHS_SOURCE]: {
      type: 'vector',
      tiles: [tilesUrl],
      minzoom: 8,
      maxzoom: 15,
    },
    ...Object.fromEntries(
      LINE_KINDS.map(kind => [
        kind,
        {
          type: 'geojson',
          promoteId: 'id',
          data: { type: 'FeatureCollection', features: [] },
        },
      ]),
    ),
  },
  layers: [
    ...groundLayers(palette),
    names(palette, 15, 'foot', 'cycle', 'trail'),
    names(palette, 13.5, 'street'),
    names(palette, 12, 'major'),
    ...LINE_KINDS.flatMap(kind => lineLayers(kind, palette)),
  ],
});
