import { useCallback } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';

import { entitlementFrom, proEndsAt } from '../../Model/Billing/entitlement';
import { useRepository } from '../repository';

/** The store's last answer, or null if it has never answered. */
export const entitlementState = atom({ key: 'entitlement' });

export function useIsPro() {
  return Date.now() < proEndsAt(useRecoilValue(entitlementState));
}

/** @returns {(answer: ?object) => void} Applies and saves a store's answer. */
export function useAcceptAnswer() {
  const repository = useRepository();
  const setEntitlement = useSetRecoilState(entitlementState);
  return useCallback(
    function acceptAnswer(answer) {
      const entitlement = entitlementFrom(answer, Date.now());
      setEntitlement(entitlement);
      // A failed save does no harm: every launch asks the store again.
      repository.saveEntitlement(entitlement).catch(() => {});
    },
    [repository, setEntitlement],
  );
}
