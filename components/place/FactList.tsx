import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Platform, Pressable, View } from 'react-native';

import { Icon, themedStyles, Type } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';
import type { Fact } from '@/lib/places/types';

import { RowCard, Section } from './Section';

function Coordinates({ lat, lon }: LatLon) {
  const styles = useStyles();
  const text = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  const {
    mutate: copy,
    data: isCopied,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: () => setStringAsync(text) });
  const outcome = isCopied ? 'Copied' : 'Could not copy';
  return (
    <Pressable
      role="button"
      aria-label={`Copy Coordinates, ${text}`}
      onPress={() => copy()}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Type variant="aside" color="inkSoft" aria-live="polite">
        {isIdle || isPending ? 'Coordinates' : outcome}
      </Type>
      <Type variant="asideBold" style={[styles.value, styles.monospace]}>
        {text}
      </Type>
      <Icon name="copy-outline" size={16} color="clayInk" />
    </Pressable>
  );
}

export function FactList({ place, facts }: { place: LatLon; facts: readonly Fact[] }) {
  const styles = useStyles();
  return (
    <Section title="Details">
      <RowCard>
        {facts.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
            <Type variant="aside" color="inkSoft">
              {label}
            </Type>
            <Type variant="asideBold" style={styles.value}>
              {value}
            </Type>
          </View>
        ))}
        <Coordinates lat={place.lat} lon={place.lon} />
      </RowCard>
    </Section>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  line: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.cardPressed },
  value: { flex: 1, textAlign: 'right' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13 },
}));
