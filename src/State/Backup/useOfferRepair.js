import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useRecoilValue } from 'recoil';

import { useTexts } from '../../Translations/useTexts';
import { isDamagedState } from '../repository';
import { useToast } from '../toast';

/** Holds the way to leave the app for the repair screen. */
export const RepairContext = createContext(null);

/** The way to the repair screen once damage has been met, and else null. */
export function useRepair() {
  const openRepair = useContext(RepairContext);
  return useRecoilValue(isDamagedState) ? openRepair : null;
}

/** Says once that there is damage. A session that is under way goes on. */
export function useOfferRepair() {
  const { t } = useTexts();
  const toast = useToast();
  const openRepair = useRepair();
  const isDamaged = openRepair !== null;
  const offer = useEffectEvent(() =>
    toast(t('repair.title'), { label: t('repair.open'), onPress: openRepair }),
  );
  useEffect(
    function offerOnDamage() {
      if (isDamaged) {
        offer();
      }
    },
    [isDamaged],
  );
}
