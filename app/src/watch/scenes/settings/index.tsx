import type { User } from '@route-crew/core/account/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useQueuedRuns } from '~/hooks/use-runs';
import { useSettings } from '~/hooks/use-settings';
import { signOut } from '~/services/session';
import { settings, type Settings } from '~/store/settings';
import { Button } from '../../components/button';
import { Page } from '../../components/page';
import { Question } from '../../components/question';

export function SettingsScene({
  user,
  onBack,
}: {
  user: User;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { units, voiceCues } = useSettings();
  const hasWaitingRuns = useQueuedRuns().length > 0;
  const [isAsking, setIsAsking] = useState(false);
  const change = (changes: Partial<Settings>) =>
    dispatch(settings.actions.changed(changes));

  if (isAsking)
    return (
      <Question
        title={t('Unpair this watch?')}
        text={
          hasWaitingRuns
            ? t('Its runs wait here until you pair it again.')
            : undefined
        }
        yes={{ label: t('Unpair'), onPress: () => void signOut() }}
        no={{ label: t('Cancel'), onPress: () => setIsAsking(false) }}
      />
    );

  return (
    <Page title={t('Settings')}>
      <Button
        label={t('Units')}
        detail={units === 'km' ? t('Kilometres') : t('Miles')}
        onPress={() => change({ units: units === 'km' ? 'mi' : 'km' })}
      />
      <Button
        label={t('Voice cues')}
        detail={voiceCues ? t('Spoken, with a buzz') : t('Buzz only')}
        onPress={() => change({ voiceCues: !voiceCues })}
      />
      <Button
        label={t('Unpair')}
        detail={user.nickname ?? undefined}
        onPress={() => setIsAsking(true)}
      />
      <Button label={t('Back')} onPress={onBack} />
    </Page>
  );
}
