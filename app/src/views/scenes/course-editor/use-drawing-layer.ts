import type { Leg } from '@route-crew/core/course/draft/sketch';
import { toLatLng } from '@route-crew/core/geo/point';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftEditing } from '~/hooks/use-course-draft';
import { useFormat } from '~/hooks/use-format';
import { spotName } from '~/util/course-words';
import type {
  LineKind,
  MapMarker,
  MapViewport,
  RouteMapProps,
} from '~/views/components/map';
import { distanceMarkers } from '~/views/components/map/course-markers';
import { drawnPoints } from './drawn-points';
import { handledTaps } from './handles';
import type { Drawing } from './use-drawing';

/** What one of the editor's tools shows on the map, and what it does with a press there. */
export type MapLayer = Pick<
  RouteMapProps,
  'lines' | 'markers' | 'onPress' | 'onLinePress'
>;

const LINE_OF_LEG: Record<Leg['kind'], LineKind> = {
  pending: 'muted',
  straight: 'straight',
  snapped: 'route',
  fixed: 'route',
};

export function useDrawingLayer(
  { sketch, trace }: DraftEditing,
  drawing: Drawing,
  viewport: MapViewport | undefined,
): MapLayer {
  const { t } = useTranslation();
  const { units } = useFormat();
  const marks = useMemo(
    () => distanceMarkers(trace.polyline, units),
    [trace, units],
  );
  const places = trace.tapIndexes.map(index => trace.polyline[index]!);

  const lookOf = (
    tap: number,
  ): Pick<MapMarker, 'id' | 'kind' | 'label' | 'text'> => {
    if (tap === 0)
      return { id: 'start', kind: 'start', label: t('Start point') };
    if (tap === places.length - 1)
      return { id: 'finish', kind: 'finish', label: t('Finish point') };
    return {
      id: `tap ${tap}`,
      kind: 'handle',
      label: t('Point {{number}}', { number: tap + 1 }),
      text: String(tap + 1),
    };
  };
  const handles = handledTaps(places, viewport, drawing.selected?.tap).map(
    (tap): MapMarker => ({
      ...lookOf(tap),
      at: places[tap]!,
      selected: tap === drawing.selected?.tap,
      onPress: () => drawing.pressTap(tap, places[tap]!),
      onDragEnd: to => drawing.dragTap(tap, to),
    }),
  );
  const spots = sketch.spots.map((spot): MapMarker => ({
    id: spot.id,
    kind: spot.kind,
    at: toLatLng(spot),
    label: spotName(spot, t),
    onPress: () => drawing.setOpenSpot(spot),
    onDragEnd: to => drawing.dragSpot(spot, to),
  }));

  return {
    lines: trace.legLines.map(({ points }, leg) => {
      const kind = LINE_OF_LEG[sketch.legs[leg]!.kind];
      return {
        id: String(leg),
        kind,
        points: drawnPoints(points),
        arrows: kind === 'route',
      };
    }),
    markers: [...marks, ...spots, ...handles],
    onPress: drawing.pressMap,
    onLinePress: (id, at) => drawing.pressLeg(Number(id), at),
  };
}
