import { createContext } from 'react';

/** What `useSession` returns. Only its readers render at each note. */
export const SessionContext = createContext(null);
