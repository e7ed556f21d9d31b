import { Type } from '@/components/ui';
import type { Tier } from '@/lib/places/types';

/** Two stars for a place worth a trip and one for a detour. It is text, so it follows a name that wraps. */
export function TierMark({ tier = 1 }: { tier?: Tier }) {
  if (tier === 1) return null;
  return (
    <Type variant="caption" color="clayInk" aria-hidden>
      {'★'.repeat(tier - 1)}
    </Type>
  );
}
