import { wrapDegrees } from '@route-crew/core/geo/point';
import type { GeoJSONSource, Map } from 'maplibre-gl';
import { useEffect } from 'react';
import type { MapLine } from '../../types';

/** Each kind of line has a source, and a line that changes is the only one sent to it. */
export function LibreLine({ map, line }: { map: Map; line: MapLine }) {
  const { id, kind, points, arrows = false } = line;
  useEffect(() => {
    if (points.length < 2) return;
    const source = () => map.style && map.getSource<GeoJSONSource>(kind);
    const firstLng = points[0]![1];
    void source()?.updateData({
      add: [
        {
          type: 'Feature',
          properties: { id, arrows },
          geometry: {
            type: 'LineString',
            // Longitudes run on past 180, so the line never circles the globe.
            coordinates: points.map(([lat, lng]) => [
              firstLng + wrapDegrees(lng - firstLng),
              lat,
            ]),
          },
        },
      ],
    });
    return () => void source()?.updateData({ remove: [id] });
  }, [map, id, kind, points, arrows]);
  return null;
}
