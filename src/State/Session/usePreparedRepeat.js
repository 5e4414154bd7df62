import { usePreparedBacking } from '../Sound/usePreparedBacking';
import { usePlan } from './usePlan';

/**
 * For a screen that may start an exercise in one tap: renders its orchestra
 * ahead. A track of clicks is quick enough without.
 */
export function usePreparedRepeat(exercise) {
  const { plan } = usePlan(exercise?.type === 'orchestra' ? exercise : null);
  usePreparedBacking(plan);
}
