import { useCallback, useEffect } from 'react';
import { useRecoilState } from 'recoil';

import { onForeground } from '../../Device/appState';
import { getEntitlement, onEntitlementChange } from '../../Device/billing';
import { msUntilRecheck } from '../../Model/Billing/entitlement';
import { entitlementState, useAcceptAnswer } from './entitlement';

/**
 * Keeps the entitlement in step with the store: at launch, on coming back to
 * the app, when a purchase completes late, and when PRO may have ended. Nobody
 * asked for these checks and the app is often offline, so their failures show
 * nothing.
 */
export function useFollowBilling() {
  const acceptAnswer = useAcceptAnswer();
  const [entitlement, setEntitlement] = useRecoilState(entitlementState);

  const check = useCallback(() => {
    // A copy makes mounted screens see that the days of grace have run out.
    function reconsider() {
      setEntitlement((kept) => kept && { ...kept });
    }
    getEntitlement().then(acceptAnswer, reconsider);
  }, [acceptAnswer, setEntitlement]);

  useEffect(
    function followBilling() {
      check();
      const stops = [onForeground(check), onEntitlementChange(acceptAnswer)];
      return () => stops.forEach((stop) => stop());
    },
    [acceptAnswer, check],
  );

  useEffect(
    function watchForExpiry() {
      const waitMs = msUntilRecheck(entitlement, Date.now());
      if (waitMs === null) {
        return undefined;
      }
      const timer = setTimeout(check, waitMs);
      return () => clearTimeout(timer);
    },
    [entitlement, check],
  );
}
