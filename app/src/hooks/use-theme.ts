import { useColorScheme } from 'react-native';
import { themes, type Theme } from '~/util/theme';

export const useTheme = (): Theme =>
  themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
