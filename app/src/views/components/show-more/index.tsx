import { useTranslation } from 'react-i18next';
import { Button } from '../button';

interface Props {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

/** The next page of a list that stands inside another scrolling view, where `PagedList` cannot. */
export function ShowMore({ query }: Props) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      kind="link"
      label={t('Show more')}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
