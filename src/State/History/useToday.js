import { useEffect, useState } from 'react';

import { onForeground } from '../../Device/appState';
import { localDay } from '../../Model/Statistics/days';

const CHECK_MS = 60 * 1000;

/** The local day, which moves on at midnight and when the app comes back. */
export function useToday() {
  const [today, setToday] = useState(() => localDay(Date.now()));

  useEffect(function followCalendar() {
    function check() {
      setToday(localDay(Date.now()));
    }
    const timer = setInterval(check, CHECK_MS);
    const unsubscribe = onForeground(check);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return today;
}
