// All in points.
export const RADIUS = 8;
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;

/** Size and weight of each kind of text, and how far the system may enlarge it. */
export const TYPE = {
  display: { fontSize: 48, fontWeight: '700', maxScale: 1.2 },
  title: { fontSize: 24, fontWeight: '700', maxScale: 1.5 },
  heading: { fontSize: 18, fontWeight: '600', maxScale: 1.8 },
  body: { fontSize: 16, fontWeight: '400', maxScale: 2 },
  caption: { fontSize: 13, fontWeight: '400', maxScale: 2 },
};
