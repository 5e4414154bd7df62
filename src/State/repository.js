import { createContext, useContext } from 'react';

export const RepositoryContext = createContext(null);

/** The open repository. */
export function useRepository() {
  return useContext(RepositoryContext);
}
