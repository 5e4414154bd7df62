import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Once a note has been judged, every way back pauses the session and asks
 * first. Leaving then goes through the result, as Stop does.
 */
export function useLeaveGuard(session, isGuarded) {
  const [isAsking, setIsAsking] = useState(false);
  const hasNotes = session.results.length > 0;

  usePreventRemove(isGuarded && hasNotes && !session.outcome, () => {
    session.controls.pause();
    setIsAsking(true);
  });

  return {
    isAsking: isAsking && session.phase !== 'ended',
    stay: () => setIsAsking(false),
    leave: session.controls.stop,
  };
}
