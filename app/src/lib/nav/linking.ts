import type { LinkingOptions } from '@react-navigation/native';
import { linkRoot, serverUrl } from '../server-url';
import { areas } from './all-areas';
import type { ScreenEntry } from './area';
import type { Routes } from './routes';

export const screens = areas.flatMap(area =>
  Object.entries<ScreenEntry>(area.screens),
) as [keyof Routes, ScreenEntry][];

export const linking: LinkingOptions<Routes> = {
  prefixes: ['routecrew://', `${serverUrl}/app`, serverUrl],
  config: {
    path: linkRoot,
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Courses: '',
          Crews: 'crews',
          Run: 'run',
          Body: 'body',
          Me: 'me',
        },
      },
      ...Object.fromEntries(
        screens.map(([name, { path, alias }]) => [name, { path, alias }]),
      ),
    },
  },
};
