import { useEffect } from 'react';
import { useSetRecoilState } from 'recoil';

import { onForeground } from '../../Device/appState';
import { getEntitlement, onEntitlementChange } from '../../Device/billing';
import { entitlementState, useAcceptAnswer } from './entitlement';

/**
 * Keeps the entitlement in step with the store: at launch, on coming back to
 * the app, and when a purchase completes late. Nobody asked for these checks
 * and the app is often offline, so their failures show nothing.
 */
export function useFollowBilling() {
  const acceptAnswer = useAcceptAnswer();
  const setEntitlement = useSetRecoilState(entitlementState);

  useEffect(
    function followBilling() {
      // A copy makes mounted screens see that the days of grace have run out.
      function reconsider() {
        setEntitlement((kept) => kept && { ...kept });
      }
      function check() {
        getEntitlement().then(acceptAnswer, reconsider);
      }

      check();
      const stops = [onForeground(check), onEntitlementChange(acceptAnswer)];
      return () => stops.forEach((stop) => stop());
    },
    [acceptAnswer, setEntitlement],
  );
}
