import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { loadPiecePlan } from '../Pieces';
import { useRepository } from '../repository';
import { useSetting } from '../settings';
import { prepareBacking } from '../Sound/backingCache';

/**
 * For a screen that starts an exercise in one tap: renders its accompaniment
 * while the screen is in view. A track of clicks is quick enough without.
 * @param {Object} [exercise]
 */
export function usePreparedRepeat(exercise) {
  const repository = useRepository();
  const level = useSetting('level');
  const referenceHz = useSetting('referenceHz');

  useFocusEffect(
    useCallback(
      function prepareAccompaniment() {
        let isWanted = true;
        let letGo = null;
        if (exercise?.type === 'orchestra') {
          loadPiecePlan(repository, exercise, level).then(
            (plan) => {
              letGo = isWanted ? prepareBacking(plan, referenceHz) : null;
            },
            // Session says what is wrong with the piece, if it is started.
            () => {},
          );
        }
        return () => {
          isWanted = false;
          letGo?.();
        };
      },
      [exercise, repository, level, referenceHz],
    ),
  );
}
