import { routePicture } from '@route-crew/core/course/picture';
import type { LatLng } from '@route-crew/core/geo/point';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '~/hooks/use-theme';
import { PIN_COLOURS, useMapPalette } from '../map/palette';

interface Props {
  points: readonly LatLng[];
  width?: number;
  height?: number;
  /** Without one the picture is decoration, as beside a title. */
  label?: string;
}

/** A line's shape with its two ends, and no map. */
export const RoutePicture = memo(function RoutePicture({
  points,
  width = 56,
  height = width,
  label,
}: Props) {
  const { radius } = useTheme();
  const palette = useMapPalette();
  const pen = Math.min(width, height) < 100 ? 2 : 3.5;
  const picture =
    points.length > 0 &&
    routePicture(points, { width, height, padding: 4 * pen });
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: palette.ground,
      }}
    >
      {picture && (
        <Svg width={width} height={height}>
          <Path
            d={picture.path}
            fill="none"
            stroke={palette.route}
            strokeWidth={pen}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect
            x={picture.finish.x - 1.25 * pen}
            y={picture.finish.y - 1.25 * pen}
            width={2.5 * pen}
            height={2.5 * pen}
            fill={PIN_COLOURS.ink}
            stroke={PIN_COLOURS.paper}
          />
          <Circle
            cx={picture.start.x}
            cy={picture.start.y}
            r={1.75 * pen}
            fill={PIN_COLOURS.start}
            stroke={PIN_COLOURS.paper}
          />
        </Svg>
      )}
    </View>
  );
});
