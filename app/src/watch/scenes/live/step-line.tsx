import Ionicons from '@expo/vector-icons/Ionicons';
import type { RunSnapshot } from '@route-crew/core/run/tracker';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/hooks/use-format';
import { nextStep, type NextStep } from '~/services/run/next-step';
import { Label } from '../../components/label';
import { colors } from '../../look';

const ICONS: Partial<Record<NextStep['kind'], keyof typeof Ionicons.glyphMap>> =
  {
    straight: 'arrow-up',
    keep_left: 'arrow-back',
    left: 'arrow-back',
    sharp_left: 'arrow-back',
    keep_right: 'arrow-forward',
    right: 'arrow-forward',
    sharp_right: 'arrow-forward',
    turn_around: 'arrow-down',
    approaching: 'compass',
    off_course: 'warning',
    to_finish: 'flag',
    finished: 'checkmark-circle',
  };

/** The next turn and its distance, or whatever matters more, in the narrow top of the dial. */
export function StepLine({ snapshot }: { snapshot: RunSnapshot }) {
  const { t } = useTranslation();
  const { kind, text, distance } = nextStep(snapshot, useFormat(), t);
  const icon = ICONS[kind];
  const color = kind === 'off_course' ? 'danger' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={[t('Next'), distance, text].filter(Boolean).join(', ')}
      style={{
        position: 'absolute',
        top: '12%',
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        pointerEvents: 'none',
      }}
    >
      {icon && <Ionicons name={icon} size={20} color={colors[color]} />}
      <Label
        bold={!!icon}
        size={icon ? 16 : 13}
        color={color}
        allowFontScaling={false}
      >
        {kind === 'finished' ? t('Finished') : (distance ?? text)}
      </Label>
    </View>
  );
}
