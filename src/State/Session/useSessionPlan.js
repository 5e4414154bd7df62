import { useEffect, useMemo, useState } from 'react';

import { planExercise } from '../../Model/Exercises/planExercise';
import { loadPiecePlan } from '../Pieces';
import { useIsPro } from '../Pro';
import { useRepository } from '../repository';
import { useSetting } from '../settings';

const PIECE_PROBLEMS = ['pieceDeleted', 'pieceLocked'];
const UNPLAYABLE = { problem: 'unplayable' };

function isPiece({ type }) {
  return type === 'piece' || type === 'orchestra';
}

function answerWith(plan) {
  return plan.notes.length > 0 ? { plan } : UNPLAYABLE;
}

function planNow(exercise) {
  try {
    return answerWith(planExercise(exercise));
  } catch {
    return UNPLAYABLE;
  }
}

/**
 * Plans an exercise. Only a piece takes a while, and gives neither field.
 * @returns {{plan?: Object, problem?: 'pieceDeleted'|'pieceLocked'|'unplayable'}}
 */
export function useSessionPlan(exercise) {
  const repository = useRepository();
  // As they were at the start: PRO running out must not cut a session short.
  const [{ level, isPro }] = useState({
    level: useSetting('level'),
    isPro: useIsPro(),
  });
  const [loaded, setLoaded] = useState({});
  const planned = useMemo(
    () => (isPiece(exercise) ? null : planNow(exercise)),
    [exercise],
  );

  useEffect(
    function loadPiece() {
      if (isPiece(exercise)) {
        loadPiecePlan(repository, exercise, level, { isPro })
          .then(answerWith, ({ code }) =>
            PIECE_PROBLEMS.includes(code) ? { problem: code } : UNPLAYABLE,
          )
          .then(setLoaded);
      }
    },
    [exercise, repository, level, isPro],
  );

  return planned ?? loaded;
}
