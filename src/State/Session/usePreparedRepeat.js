import { usePreparedBacking } from '../Sound/usePreparedBacking';
import { usePlan } from './usePlan';

/**
 * For a screen that may start an exercise in one tap: renders its orchestra
 * or drone ahead. A track of clicks is quick enough without.
 */
export function usePreparedRepeat(exercise) {
  const isSlow = exercise?.type === 'orchestra' || exercise?.params.drone;
  const { plan } = usePlan(isSlow ? exercise : null);
  usePreparedBacking(plan);
}
