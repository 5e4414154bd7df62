import { createContext, useContext, useMemo } from 'react';
import { atom, useSetRecoilState } from 'recoil';

import { isDamage } from '../Storage/isDamage';

const RepositoryContext = createContext(null);

/** Whether some read or write has met damage in the database. */
export const isDamagedState = atom({ key: 'isDamaged', default: false });

function watched(repository, onDamage) {
  const watch =
    (call) =>
    async (...args) => {
      try {
        return await call(...args);
      } catch (error) {
        if (isDamage(error)) {
          onDamage();
        }
        throw error;
      }
    };
  return Object.fromEntries(
    Object.entries(repository).map(([name, call]) => [name, watch(call)]),
  );
}

/** Hands out the repository, and notices damage wherever it is used. */
export function RepositoryProvider({ repository, children }) {
  const setIsDamaged = useSetRecoilState(isDamagedState);
  const value = useMemo(
    () => watched(repository, () => setIsDamaged(true)),
    [repository, setIsDamaged],
  );
  return <RepositoryContext value={value}>{children}</RepositoryContext>;
}

/** The open repository. */
export function useRepository() {
  return useContext(RepositoryContext);
}
