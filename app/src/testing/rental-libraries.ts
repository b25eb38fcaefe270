/** The system's notifications in memory. `device` is what the phone holds, and `device.respond` plays the user's tap. */
jest.mock('expo-notifications', () => {
  const listeners = new Set();
  const device = {
    permission: { granted: true, canAskAgain: true },
    pending: new Map(),
    showing: new Map(),
    categories: new Map(),
    lastResponse: null,
    respond(request, actionIdentifier = 'default') {
      device.lastResponse = {
        actionIdentifier,
        notification: { date: Date.now(), request },
      };
      const response = device.lastResponse;
      listeners.forEach(listener => listener(response));
    },
  };
  return {
    device,
    DEFAULT_ACTION_IDENTIFIER: 'default',
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => device.permission,
    requestPermissionsAsync: jest.fn(
      async () => (device.permission = { granted: true, canAskAgain: true }),
    ),
    scheduleNotificationAsync: async request =>
      void (request.trigger?.date ? device.pending : device.showing).set(
        request.identifier,
        request,
      ),
    getAllScheduledNotificationsAsync: async () => [...device.pending.values()],
    getPresentedNotificationsAsync: async () =>
      [...device.showing.values()].map(request => ({ request })),
    cancelScheduledNotificationAsync: async id =>
      void device.pending.delete(id),
    dismissNotificationAsync: async id => void device.showing.delete(id),
    setNotificationCategoryAsync: async (id, actions) =>
      void device.categories.set(id, actions),
    getLastNotificationResponse: () => device.lastResponse,
    clearLastNotificationResponse: () => void (device.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});
