// Notation is laid out in VexFlow's units: staff lines are 10 apart, and y
// runs downwards from the top line.
export const SPACE = 10;
export const STAFF_HEIGHT = 4 * SPACE;
export const MIDDLE_LINE = 2 * SPACE;

export const HEAD_WIDTH = 12;
export const DOT_WIDTH = 6;
export const STEM_LENGTH = 3.5 * SPACE;
export const GRACE_SCALE = 0.66;

// Stem directions, with VexFlow's signs.
export const UP = 1;
export const DOWN = -1;

// Times in quarter notes that are closer than this count as equal.
export const EPSILON = 1e-6;
