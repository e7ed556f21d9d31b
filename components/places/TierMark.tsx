import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import type { Tier } from '@/lib/places/types';

/** Two stars for a place worth a trip and one for a detour. The row around it says so in words. */
export function TierMark({ tier = 1 }: { tier?: Tier }) {
  if (tier === 1) return null;
  return (
    <View style={styles.stars}>
      <Icon name="star" size={12} color="clayInk" />
      {tier === 3 && <Icon name="star" size={12} color="clayInk" />}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 1 } });
