import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Opens a list on one of its rows, unless that is in the upper half anyway.
 *
 * @returns The props of the ScrollView, `scroller`, and of the row, `target`.
 */
export function useOpenAt() {
  const { height } = useWindowDimensions();
  const list = useRef(null);
  const row = useRef(null);
  const hasOpened = useRef(false);

  function reveal() {
    if (!hasOpened.current) {
      hasOpened.current = true;
      row.current?.measureLayout(list.current.getInnerViewRef(), (_, top) => {
        if (top > height / 2) {
          list.current?.scrollTo({ y: top - height / 4, animated: false });
        }
      });
    }
  }

  return {
    scroller: { ref: list, onContentSizeChange: reveal },
    target: { ref: row },
  };
}
