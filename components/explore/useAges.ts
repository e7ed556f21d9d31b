import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { useNow } from '@/components/ui';

dayjs.extend(relativeTime);

/** Returns a function that words a time as "3 hours ago". */
export function useAges() {
  const now = useNow(30_000);
  return (then: number) => dayjs(Math.min(then, now)).from(now);
}
