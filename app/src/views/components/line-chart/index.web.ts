import { deferred } from '../deferred';

/** The library holds every kind of chart, so it is fetched when one is first shown. */
export const LineChart = deferred(
  async () => (await import('react-native-gifted-charts')).LineChart,
  ({ height = 0 }) => height,
);
