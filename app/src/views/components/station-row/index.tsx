import { useTranslation } from 'react-i18next';
import { useFormat } from '~/hooks/use-format';
import { useRentalWords } from '~/hooks/use-rental-words';
import { useRentals } from '~/hooks/use-rentals';
import type { Station } from '~/lib/react-query/rental-types';
import { ListRow } from '../list-row';
import { Text } from '../text';

interface Props {
  station: Station;
  awayM: number | undefined;
  onPress: () => void;
  /** The size to count, when it is not the runner's usual one. */
  sizeMm?: number;
}

export function StationRow({ station, awayM, onPress, ...props }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRentalWords();
  const usualMm = useRentals().sizeMm;
  const sizeMm = props.sizeMm ?? usualMm;
  const pairs = station.stock
    .filter(size => !sizeMm || size.sizeMm === sizeMm)
    .reduce((sum, size) => sum + size.available, 0);
  const supply = [
    station.stock.length > 0 &&
      (sizeMm
        ? t('{{count}} pairs in {{sizeMm}}', { count: pairs, sizeMm })
        : t('{{count}} pairs', { count: pairs })),
    station.lockerSlots > 0 &&
      t('{{count}} lockers free', { count: station.lockersAvailable }),
  ]
    .filter(Boolean)
    .join(' · ');
  const away = (metres: number) =>
    metres < 1000
      ? format.shortDistance(metres)
      : format.distance(metres, metres < 20_000 ? 1 : 0);

  return (
    <ListRow
      icon="storefront-outline"
      title={station.name}
      subtitle={supply}
      value={awayM === undefined ? undefined : away(awayM)}
      accessibilityLabel={[station.name, words.door(station), supply].join(
        ', ',
      )}
      onPress={onPress}
    >
      <Text size="small" color={station.openNow ? 'success' : 'danger'}>
        {words.door(station)}
      </Text>
    </ListRow>
  );
}
