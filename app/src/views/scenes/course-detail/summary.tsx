import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/hooks/use-format';
import { useNavigation } from '~/hooks/use-navigation';
import { useTheme } from '~/hooks/use-theme';
import { useTierNames } from '~/hooks/use-tier-names';
import { http } from '~/lib/react-query/api';
import type { Course } from '~/hooks/use-course';
import { ratingText, surfaceName } from '~/util/course-words';
import { Button } from '~/views/components/button';
import { CourseTags } from '~/views/components/course-row/tags';
import { MutationBanner } from '~/views/components/retry-banner';
import { Stats } from '~/views/components/stats';
import { Text } from '~/views/components/text';
import { ReportButton } from './report';
import { ShareSheet } from './share';
import { useViewer } from './use-viewer';

interface Props {
  course: Course;
  secretKey: string | undefined;
}

export function Summary({ course, secretKey }: Props) {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const format = useFormat();
  const tierNames = useTierNames();
  const navigation = useNavigation();
  const { isAuthor, withAccount } = useViewer(course);
  const [sharing, setSharing] = useState(false);
  const { id, author } = course;

  const save = useMutation({
    // Quick presses reach the server in the order made.
    scope: { id: `save ${id}` },
    mutationFn: (wanted: boolean) =>
      wanted
        ? http.PUT('/courses/{id}/save', {
            params: { path: { id } },
            body: { key: secretKey },
          })
        : http.DELETE('/courses/{id}/save', { params: { path: { id } } }),
  });
  const saved = save.error ? course.saved : (save.variables ?? course.saved);
  const button = {
    small: true,
    kind: 'outline',
    style: { flexGrow: 1 },
  } as const;

  return (
    <View
      style={{
        padding: space.m,
        gap: space.s,
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderColor: colors.border,
      }}
    >
      <View>
        <Text role="heading" bold size="title">
          {course.title}
        </Text>
        <View
          style={{ flexDirection: 'row', alignItems: 'center', gap: space.s }}
        >
          <CourseTags course={course} />
          <Text size="small" color="muted" style={{ flex: 1 }}>
            {[
              author.nickname,
              tierNames[author.tier],
              format.date(course.createdAt),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </View>
      <Stats
        items={[
          { label: t('Distance'), value: format.distance(course.distanceM) },
          {
            label: t('Climb'),
            value:
              course.elevGainM === null
                ? t('Unknown')
                : format.shortDistance(course.elevGainM),
          },
          { label: t('Surface'), value: surfaceName(course.surface, t) },
          {
            label: t('Rating'),
            value: course.ratingAvg === null ? t('None') : ratingText(course),
          },
        ]}
      />
      <View
        style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s }}
      >
        <Button
          {...button}
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          label={saved ? t('Saved') : t('Save')}
          onPress={withAccount(() => save.mutate(!saved))}
        />
        <Button
          {...button}
          icon="share-outline"
          label={t('Share')}
          onPress={() => setSharing(true)}
        />
        {isAuthor ? (
          <Button
            {...button}
            icon="create-outline"
            label={t('Edit')}
            onPress={() => navigation.navigate('CourseEditor', { id })}
          />
        ) : (
          <ReportButton course={course} secretKey={secretKey} />
        )}
      </View>
      <MutationBanner mutation={save} />
      {course.description ? <Text selectable>{course.description}</Text> : null}
      {sharing && (
        <ShareSheet course={course} onClose={() => setSharing(false)} />
      )}
    </View>
  );
}
