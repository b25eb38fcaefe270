import type { Manoeuvre } from '@route-crew/core/guide/cue';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '~/hooks/use-theme';

const RIGHTWARD = {
  straight: 'M12 21V4M7 9l5-5 5 5',
  keep: 'M8 21v-7l9-9M11 5h6v6',
  turn: 'M6 21v-9a3 3 0 0 1 3-3h11M15 4l5 5-5 5',
  sharp: 'M6 21V5l13 12M19 10v7h-7',
  turn_around: 'M5 21V9a5 5 0 0 1 11 0v9M11 14l5 5 5-5',
};

const SHAPES: Record<Manoeuvre, keyof typeof RIGHTWARD> = {
  straight: 'straight',
  keep_left: 'keep',
  keep_right: 'keep',
  left: 'turn',
  right: 'turn',
  sharp_left: 'sharp',
  sharp_right: 'sharp',
  turn_around: 'turn_around',
};

export function ManoeuvreArrow({ manoeuvre }: { manoeuvre: Manoeuvre }) {
  return (
    <Svg width={24} height={24} aria-hidden>
      <Path
        d={RIGHTWARD[SHAPES[manoeuvre]]}
        transform={
          manoeuvre.endsWith('left') ? 'matrix(-1 0 0 1 24 0)' : undefined
        }
        fill="none"
        stroke={useTheme().colors.brand}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
