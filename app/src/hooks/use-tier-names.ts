import type { Tier } from '@route-crew/core/xp/tiers';
import { useTranslation } from 'react-i18next';

export function useTierNames(): Record<Tier, string> {
  const { t } = useTranslation();
  return {
    bronze: t('Bronze'),
    silver: t('Silver'),
    gold: t('Gold'),
    platinum: t('Platinum'),
  };
}
