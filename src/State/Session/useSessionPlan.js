import { useState } from 'react';

import { usePlan } from './usePlan';

/**
 * `usePlan`, but the first playable plan is kept: PRO running out must not cut
 * a session short. There is no `plan` beside a `problem`.
 */
export function useSessionPlan(exercise) {
  const { plan, problem } = usePlan(exercise);
  const [kept, setKept] = useState(problem ? undefined : plan);
  if (!kept && plan && !problem) {
    setKept(plan);
  }
  return kept ? { plan: kept } : { problem };
}
