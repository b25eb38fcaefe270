import { themes } from '~/util/theme';

export const { touch } = themes.dark;

/** Black whatever the system's setting, so that the screen meets the bezel and spares the battery. */
export const colors = { ...themes.dark.colors, ground: '#000000' };
