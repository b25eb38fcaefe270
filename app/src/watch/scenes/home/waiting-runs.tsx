import { useTranslation } from 'react-i18next';
import { useQueuedRuns } from '~/hooks/use-runs';
import { errorText } from '~/lib/error-text';
import { ApiError } from '~/lib/react-query/api-error';
import { sendAgain } from '~/services/run/upload-queue';
import { Button } from '../../components/button';

/** They go up by themselves, but for one that the server has refused. */
export function WaitingRuns() {
  const { t } = useTranslation();
  const runs = useQueuedRuns();
  if (runs.length === 0) return null;
  const refusal = runs.find(run => run.refusal)?.refusal;
  return (
    <Button
      label={t('Runs to upload: {{number}}', { number: runs.length })}
      detail={
        refusal
          ? errorText(
              new ApiError(refusal.status, refusal.code, refusal.message),
            )
          : t('Tap to try now')
      }
      onPress={() => runs.forEach(({ id }) => void sendAgain(id))}
    />
  );
}
