import type { RunSnapshot } from '@route-crew/core/run/tracker';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useRunMetrics } from '~/hooks/use-run-metrics';
import { Label } from '../../components/label';

const LARGEST_FIGURE = 60;
/** A figure's size times its length, at which it just fits the smallest dial. */
const FITTING_AREA = 280;

interface Props {
  snapshot: RunSnapshot;
  taps: number;
  onTap: () => void;
}

/** One large figure. A tap anywhere on the dial shows the next. */
export function MetricFace({ snapshot, taps, onTap }: Props) {
  const { t } = useTranslation();
  const metrics = useRunMetrics(snapshot);
  const { name, figure, unit } = metrics[taps % metrics.length]!;
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${figure} ${unit}`.trim()}
      accessibilityHint={t('Shows the next figure')}
      onPress={onTap}
      style={({ pressed }) => ({
        flex: 1,
        justifyContent: 'center',
        paddingBottom: 14,
        opacity: pressed ? 0.6 : 1,
      })}
    >
      <View style={{ height: 64, justifyContent: 'center' }}>
        <Label
          bold
          size={Math.min(
            LARGEST_FIGURE,
            Math.floor(FITTING_AREA / figure.length),
          )}
          color={snapshot.status === 'paused' ? 'muted' : 'text'}
          allowFontScaling={false}
        >
          {figure}
        </Label>
      </View>
      <Label bold size={15} color="brandText" maxFontSizeMultiplier={1.1}>
        {unit ? `${name} · ${unit}` : name}
      </Label>
    </Pressable>
  );
}
