import { useEffect, useRef } from 'react';

// The row is kept this many rows clear of an edge, so the next is seen too.
const CLEAR_ROWS = 0.5;

/**
 * Scrolls the neck as little as keeps one of its rows in view.
 *
 * @param {{row: number, rowCount: number}|null} target Null leaves it alone.
 * @returns {{scroller: object, onNeckLayout: Function}} `scroller` holds the
 *   props of the `ScrollView` that the neck is a child of.
 */
export function useKeepInView(target) {
  const ref = useRef(null);
  const seen = useRef({ offset: 0, height: 0, neck: null }).current;
  const { row, rowCount } = target ?? {};

  function reveal() {
    const { offset, height, neck } = seen;
    if (row === undefined || !neck || height === 0) {
      return;
    }
    const yOf = (rows) => neck.y + (neck.height * rows) / rowCount;
    const y = Math.min(
      Math.max(0, yOf(row - CLEAR_ROWS)),
      Math.max(offset, yOf(Math.min(rowCount, row + 1 + CLEAR_ROWS)) - height),
    );
    if (y !== offset) {
      ref.current?.scrollTo({ y });
    }
  }

  // On every render, since the player may have scrolled the row out of view.
  useEffect(function followTarget() {
    reveal();
  });

  return {
    scroller: {
      ref,
      scrollEventThrottle: 50,
      onScroll({ nativeEvent }) {
        seen.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        seen.height = nativeEvent.layout.height;
        reveal();
      },
    },
    onNeckLayout({ nativeEvent }) {
      seen.neck = nativeEvent.layout;
      reveal();
    },
  };
}
