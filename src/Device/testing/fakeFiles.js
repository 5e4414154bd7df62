/** The file picker and the app's own folder of imported files. */
export const fakeFiles = {
  /** What the next picker returns: {name, bytes or a promise of them}, or null. */
  choice: null,
  /** The last file that was saved: {name, bytes}, or null. */
  saved: null,
  /** How often the picker has been shown. */
  pickCount: 0,
  /** How many picked or saved files have not been discarded. */
  temporaryCount: 0,
  /** The names of the stored files. */
  kept: new Set(),

  reset() {
    this.choice = null;
    this.saved = null;
    this.pickCount = 0;
    this.temporaryCount = 0;
    this.kept.clear();
  },
};
