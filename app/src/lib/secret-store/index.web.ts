import type { secretStore as phoneStore } from './index';

export const secretStore: typeof phoneStore = {
  read: async key => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async key => localStorage.removeItem(key),
};
