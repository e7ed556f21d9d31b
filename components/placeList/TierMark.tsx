import { StyleSheet } from 'react-native';

import { glyphOf, ICON_FACE, Type } from '@/components/ui';
import type { Tier } from '@/lib/places/types';

/** Two stars for a place worth a trip and one for a detour. It is text, so it follows a name that wraps. */
export function TierMark({ tier = 1 }: { tier?: Tier }) {
  if (tier === 1) return null;
  return (
    <Type variant="caption" color="clayInk" aria-hidden style={styles.stars}>
      {glyphOf('star').repeat(tier - 1)}
    </Type>
  );
}

// The text's own font has no star, and the search for another font would hold up a list's first rows.
const styles = StyleSheet.create({ stars: { ...ICON_FACE, fontSize: 11 } });
