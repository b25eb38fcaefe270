import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '~/hooks/use-theme';
import type { NextStep } from '~/services/run/next-step';
import { Icon, type IconName } from '~/views/components/icon';

const SIZE = 48;

const ICONS: Partial<Record<NextStep['kind'], IconName>> = {
  paused: 'pause-circle',
  no_signal: 'locate-outline',
  approaching: 'compass',
  off_course: 'warning',
  to_finish: 'flag',
  finished: 'checkmark-circle',
  free: 'footsteps',
};

/** Arrows for turns to the right. Those to the left are their mirror images. */
const ARROWS: Record<string, string> = {
  straight: 'M24 42V8M13 18 24 7l11 11',
  keep_right: 'M17 42V28L34 10M20 9h15v15',
  right: 'M12 42V26a8 8 0 0 1 8-8h19M30 8l10 10-10 10',
  sharp_right: 'M12 42V9l25 25M38 20v15H23',
  turn_around: 'M10 42V18a11 11 0 0 1 22 0v17M23 27l9 9 9-9',
};

export function StepSign({ kind }: { kind: NextStep['kind'] }) {
  const { colors } = useTheme();
  const icon = ICONS[kind];
  if (icon) return <Icon name={icon} size={SIZE - 12} color="onBrand" />;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <G
        transform={
          kind.endsWith('left') ? `translate(${SIZE} 0) scale(-1 1)` : undefined
        }
      >
        <Path
          d={ARROWS[kind.replace('left', 'right')]}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
