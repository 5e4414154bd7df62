import { skipToken, useQuery } from '@tanstack/react-query';

import { planExercise } from '../../Model/Exercises/planExercise';
import { planPiece } from '../../Model/Pieces/planPiece';
import { usePiece } from '../Pieces/library';
import { isLocked } from '../Pieces/loadPiece';
import { useIsPro } from '../Pro';
import { useSetting } from '../settings';
import { KEEP_MS } from '../Sound/backingCache';

function tryToPlan(exercise, piece, level) {
  try {
    const plan = piece
      ? planPiece(piece, exercise, level)
      : planExercise(exercise);
    return plan.notes.length > 0 ? { plan } : { plan, problem: 'unplayable' };
  } catch {
    return { problem: 'unplayable' };
  }
}

/**
 * The plan of an exercise. Screens that ask for equal exercises get the same
 * object, and so the backing that was rendered for it.
 *
 * @returns {{plan?: Plan, problem?: 'pieceDeleted'|'pieceLocked'|'unplayable'}}
 *   Neither field without an exercise, or while its piece loads.
 */
export function usePlan(exercise) {
  const level = useSetting('level');
  const isPro = useIsPro();
  const pieceId = exercise?.params.pieceId;
  const { data: piece, isError } = usePiece(pieceId);
  const canPlan = Boolean(pieceId ? piece : exercise);
  const { data = {} } = useQuery({
    queryKey: ['plan', canPlan && exercise, level],
    // Planning needs no I/O, so the first render has its answer.
    initialData: () => (canPlan ? tryToPlan(exercise, piece, level) : {}),
    queryFn: skipToken,
    gcTime: KEEP_MS,
  });

  if (isError) {
    return { problem: 'unplayable' };
  }
  if (piece === null) {
    return { problem: 'pieceDeleted' };
  }
  return piece && isLocked(piece, isPro) ? { problem: 'pieceLocked' } : data;
}
