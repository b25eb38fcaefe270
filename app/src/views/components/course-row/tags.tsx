import { useTranslation } from 'react-i18next';
import type { CourseSummary } from '~/lib/react-query/course-types';
import { Tag } from '../tag';

/** Says when a course is not on everyone's map. */
export function CourseTags({
  course,
}: {
  course: Pick<CourseSummary, 'hidden' | 'visibility'>;
}) {
  const { t } = useTranslation();
  if (course.hidden) return <Tag tone="danger" label={t('Hidden')} />;
  return course.visibility === 'private' ? <Tag label={t('Private')} /> : null;
}
