import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** The checks of the fields on a `Page`, as a Set. */
export const FieldChecksContext = createContext(new Set());

/** @param {() => boolean} check False, after saying why, if text was refused. */
export function useFieldCheck(check) {
  const checks = useContext(FieldChecksContext);
  const checkNow = useEffectEvent(check);
  useEffect(
    function register() {
      const registered = () => checkNow();
      checks.add(registered);
      return () => checks.delete(registered);
    },
    [checks],
  );
}

/** @returns {() => boolean} Whether the page's fields hold what was typed. */
export function useCheckFields() {
  const checks = useContext(FieldChecksContext);
  return () => [...checks].every((check) => check());
}
