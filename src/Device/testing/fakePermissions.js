const FRESH = {
  status: 'granted',
  /** What the player answers, if the status is 'denied' when asked. */
  answer: 'granted',
  requestCount: 0,
  settingsOpenedCount: 0,
};

export const fakePermissions = {
  ...FRESH,
  reset() {
    Object.assign(this, FRESH);
  },
};
