import type { User } from '@route-crew/core/account/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptSavedCourses } from '~/hooks/use-course';
import { useFormat } from '~/hooks/use-format';
import { useServerConfig } from '~/hooks/use-server-config';
import type { CourseSummary } from '~/store/kept-courses';
import { Button } from '../../components/button';
import { Label } from '../../components/label';
import { Page } from '../../components/page';
import { SettingsScene } from '../settings';
import { StartScene } from '../start';
import { WaitingRuns } from './waiting-runs';

export function HomeScene({ user }: { user: User }) {
  const { t } = useTranslation();
  const format = useFormat();
  const courses = useKeptSavedCourses();
  // Asked here, so that it is known by the time the network has gone.
  const canSimulate = useServerConfig()?.sample === true || __DEV__;
  const [opened, open] = useState<CourseSummary | 'free' | 'settings' | null>(
    null,
  );
  const back = () => open(null);

  if (opened === 'settings') return <SettingsScene user={user} onBack={back} />;
  if (opened)
    return (
      <StartScene
        userId={user.id}
        course={opened === 'free' ? null : opened}
        canSimulate={canSimulate}
        onBack={back}
      />
    );

  return (
    <Page title={user.nickname ?? 'Route Crew'}>
      <Button main label={t('Free run')} onPress={() => open('free')} />
      <WaitingRuns />
      {courses.map(course => (
        <Button
          key={course.id}
          label={course.title}
          detail={format.distance(course.distanceM, 1)}
          onPress={() => open(course)}
        />
      ))}
      {courses.length === 0 && (
        <Label color="muted">
          {t('Courses that you save on your phone show here.')}
        </Label>
      )}
      <Button label={t('Settings')} onPress={() => open('settings')} />
    </Page>
  );
}
