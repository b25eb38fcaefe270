import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/views/components/empty-state';

export function UpcomingScene() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('This part is not built yet.')}
    />
  );
}
