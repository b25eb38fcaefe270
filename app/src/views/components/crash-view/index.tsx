import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { EmptyState } from '../empty-state';

export function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View
      style={{
        flex: 1,
        justifyContent: 'center',
        backgroundColor: useTheme().colors.ground,
      }}
    >
      <EmptyState
        icon="warning-outline"
        title={t('This screen stopped working')}
        text={t(
          'Your runs and drafts are safe, and a run in progress is still being recorded.',
        )}
        action={{ label: t('Try again'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}
