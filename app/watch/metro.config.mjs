import { join } from 'node:path';
import { getDefaultConfig } from 'expo/metro-config';

// This folder is no workspace, so Metro has to be told where the sources and libraries are.
export default {
  ...getDefaultConfig(import.meta.dirname),
  watchFolders: ['app', 'core', 'node_modules'].map(folder =>
    join(import.meta.dirname, '../..', folder),
  ),
};
