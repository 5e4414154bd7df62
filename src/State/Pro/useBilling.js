import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getProducts, purchase, restore } from '../../Device/billing';
import { useTexts } from '../../Translations/useTexts';
import { useToast } from '../toast';
import { useAcceptAnswer } from './entitlement';

function outcomeOf(error) {
  return ['cancelled', 'pending', 'timeout'].includes(error.code)
    ? error.code
    : 'failed';
}

/** The subscriptions on offer, as a query. A failure also shows a toast. */
export function useProducts() {
  const { t } = useTexts();
  const toast = useToast();
  const products = useQuery({
    queryKey: ['products'],
    queryFn: getProducts,
    // Not cached, since the store may change its prices.
    gcTime: 0,
  });
  const { error } = products;
  useEffect(
    function reportFailure() {
      if (error) {
        toast(t(`pro.outcomes.${outcomeOf(error)}`));
      }
    },
    [error, t, toast],
  );
  return products;
}

/**
 * Buying and restoring, one at a time, each ending in a toast.
 * `waitingFor` is the product id or 'restore' while the store works.
 */
export function useBilling() {
  const { t } = useTexts();
  const toast = useToast();
  const acceptAnswer = useAcceptAnswer();
  const [waitingFor, setWaitingFor] = useState(null);
  const isAsking = useRef(false);

  async function ask(subject, request) {
    if (isAsking.current) {
      return;
    }
    isAsking.current = true;
    setWaitingFor(subject);
    const outcome = await request().then((answer) => {
      acceptAnswer(answer);
      return answer ? 'active' : 'nothingToRestore';
    }, outcomeOf);
    isAsking.current = false;
    setWaitingFor(null);
    if (outcome !== 'cancelled') {
      toast(t(`pro.outcomes.${outcome}`));
    }
  }

  return {
    waitingFor,
    buy: (productId) => ask(productId, () => purchase(productId)),
    restore: () => ask('restore', restore),
  };
}
