import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import type { BuyOutcome, RestoreOutcome } from '@/lib/unlock/types';

const MESSAGES: Record<BuyOutcome | RestoreOutcome, string | null> = {
  purchased: null,
  cancelled: null,
  pending: 'Your payment is waiting for approval. The full version unlocks as soon as it goes through.',
  failed: 'The purchase did not go through. Try again.',
  found: 'Your purchase is restored.',
  none: 'No previous purchase found',
  unreachable: 'The store could not be reached. Check your connection and try again.',
};

type Step = 'buy' | 'restore';

export function usePurchase() {
  const { unlock } = useApp();
  const [running, setRunning] = useState<Step | null>(null);
  const [message, setMessage] = useState<string | null>(null);

  async function run(step: Step) {
    if (running) return;
    setRunning(step);
    setMessage(null);
    setMessage(MESSAGES[await unlock[step]()]);
    setRunning(null);
  }

  return { running, message, buy: () => void run('buy'), restore: () => void run('restore') };
}
