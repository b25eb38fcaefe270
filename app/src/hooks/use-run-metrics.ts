import type { RunSnapshot } from '@route-crew/core/run/tracker';
import {
  distanceFigure,
  formatDuration,
  paceSPerUnit,
} from '@route-crew/core/text/units';
import { useTranslation } from 'react-i18next';
import { useSettings } from './use-settings';

export interface Metric {
  name: string;
  figure: string;
  unit: string;
}

/** A run's figures, in the order that a tap goes through them. What is not known is a dash. */
export function useRunMetrics({
  distanceM,
  durationS,
  currentPaceSPerKm,
  hr,
}: RunSnapshot): Metric[] {
  const { t } = useTranslation();
  const { units } = useSettings();
  const pace =
    currentPaceSPerKm === null
      ? '–:––'
      : formatDuration(paceSPerUnit(currentPaceSPerKm, units));
  return [
    {
      name: t('Distance'),
      figure: distanceFigure(distanceM, units),
      unit: units,
    },
    { name: t('Pace'), figure: pace, unit: `/${units}` },
    { name: t('Time'), figure: formatDuration(durationS), unit: '' },
    { name: t('Heart rate'), figure: String(hr ?? '–'), unit: t('bpm') },
  ];
}
