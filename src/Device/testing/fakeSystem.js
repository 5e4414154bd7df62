/** The phone around the app: its language, its screen and its app switcher. */
export const fakeSystem = {
  language: 'en',
  hasBrowser: true,
  openedLinks: [],
  /** How many KeepAwake components are mounted. */
  keepAwakeCount: 0,
  backgroundListeners: new Set(),
  foregroundListeners: new Set(),

  toBackground() {
    [...this.backgroundListeners].forEach((listener) => listener());
  },

  toForeground() {
    [...this.foregroundListeners].forEach((listener) => listener());
  },

  reset() {
    this.language = 'en';
    this.hasBrowser = true;
    this.openedLinks = [];
  },
};
