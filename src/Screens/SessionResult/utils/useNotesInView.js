import { useCallback, useEffect, useRef, useState } from 'react';

import { clamp } from '../../../Model/numbers';

/**
 * Follows a sideways `ScrollView` of equal columns, and brings a newly chosen
 * one into view.
 *
 * @param {{count, columnWidth, inView}} columns `inView` need not be whole.
 * @returns `{first, centreOn, scrollProps}`; `first` is the leftmost column in view
 */
export function useNotesInView({ count, columnWidth, inView }, chosenPlace) {
  const list = useRef(null);
  const scrolledTo = useRef(0);

  const firstAround = useCallback(
    (place) => clamp(place + 0.5 - inView / 2, 0, count - inView),
    [count, inView],
  );
  const [first, setFirst] = useState(() =>
    chosenPlace + 1 > inView ? Math.round(firstAround(chosenPlace)) : 0,
  );

  const centreOn = useCallback(
    (place) => {
      const x = firstAround(place) * columnWidth;
      list.current.scrollTo({ x, animated: false });
    },
    [columnWidth, firstAround],
  );

  const showChosen = useCallback(() => {
    const along = chosenPlace - scrolledTo.current;
    if (along < 0 || along + 1 > inView + 0.01) {
      centreOn(chosenPlace);
    }
  }, [centreOn, chosenPlace, inView]);
  useEffect(showChosen, [showChosen]);

  function onScroll({ nativeEvent }) {
    scrolledTo.current = nativeEvent.contentOffset.x / columnWidth;
    setFirst(Math.round(scrolledTo.current));
  }

  // A phone can't scroll until the content has its size.
  const scrollProps = { ref: list, onScroll, onContentSizeChange: showChosen };
  return { first, centreOn, scrollProps };
}
