import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '~/hooks/use-course';
import { Button } from '~/views/components/button';
import { RetryBanner } from '~/views/components/retry-banner';
import { SharePreviewContent } from '~/views/components/share-preview/content';
import { useFrontDoor } from '~/views/components/share-preview/use-front-door';
import { Sheet } from '~/views/components/sheet';
import { useViewer } from '../use-viewer';
import { LinkPanel } from './link';
import { useSharing, type Way } from './use-sharing';
import { Ways } from './ways';

interface Props {
  course: Course;
  onClose: () => void;
}

/** Choose a way, see what others will see if it is yours, then send it. One sheet, since iOS cannot swap two. */
export function ShareSheet({ course, onClose }: Props) {
  const { t } = useTranslation();
  const { isAuthor } = useViewer(course);
  const [way, setWay] = useState<Way>();
  const sharing = useSharing(course);
  const { polyline, elevations, taps = null, spots } = course;
  const guard = useFrontDoor(
    useMemo(
      () => ({ polyline, elevations, taps, spots }),
      [polyline, elevations, taps, spots],
    ),
  );

  const share = (chosen: Way) =>
    sharing.mutate(
      { way: chosen, trimmed: isAuthor ? guard.trimmed : null },
      { onSuccess: url => url === null && onClose() },
    );
  const failure = (
    <RetryBanner error={sharing.error} onRetry={() => way && share(way)} />
  );
  const sheet = { visible: true, flush: true, title: t('Share'), onClose };

  if (sharing.data) {
    const isSecret = way !== 'publish' && course.visibility === 'private';
    return (
      <Sheet {...sheet} title={way === 'publish' ? t('Published') : t('Share')}>
        <LinkPanel
          title={course.title}
          url={sharing.data}
          hint={
            isSecret
              ? t(
                  'Anyone with this link can open the course. It stays off the map.',
                )
              : t('Opens with no account and no app')
          }
        />
      </Sheet>
    );
  }
  if (way && isAuthor) {
    const getLink = guard.trimmed
      ? t('Trim and get the link')
      : t('Get the link');
    const label = {
      link: getLink,
      secret: getLink,
      publish: guard.trimmed ? t('Trim and publish') : t('Publish'),
      file: t('Export GPX'),
    }[way];
    return (
      <Sheet
        {...sheet}
        title={t('What others will see')}
        footer={
          <>
            {failure}
            <Button
              label={label}
              busy={sharing.isPending}
              onPress={() => share(way)}
            />
          </>
        }
      >
        <SharePreviewContent
          title={course.title}
          description={course.description}
          guard={guard}
          trimsCopy={way === 'file'}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet}>
      {failure}
      <Ways
        course={course}
        onClose={onClose}
        onChoose={chosen => {
          setWay(chosen);
          if (!isAuthor) share(chosen);
        }}
      />
    </Sheet>
  );
}
