import { useEffect, useState } from 'react';

import { onForeground } from '../../Device/appState';
import { localDay } from '../../Model/Statistics/days';

const CHECK_MS = 60 * 1000;

/**
 * The local day, which moves on at midnight and when the app comes back.
 * @param {number} [lagMs] Makes it move on so much later.
 */
export function useToday(lagMs = 0) {
  const [today, setToday] = useState(() => localDay(Date.now() - lagMs));

  useEffect(
    function followCalendar() {
      function check() {
        setToday(localDay(Date.now() - lagMs));
      }
      const timer = setInterval(check, CHECK_MS);
      const unsubscribe = onForeground(check);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lagMs],
  );

  return today;
}
