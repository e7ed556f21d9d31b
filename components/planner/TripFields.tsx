import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Icon, IconButton, themedStyles, Type, type IconName } from '@/components/ui';
import type { Spot } from '@/lib/places/types';
import { isRoundTrip } from '@/lib/planner/planner';

const FIELDS = {
  start: { label: 'Start', hint: 'Where from?', icon: 'radio-button-on-outline' },
  destination: { label: 'Destination', hint: 'Where to?', icon: 'location-outline' },
  via: { label: 'Go via', hint: 'Make it a round trip', icon: 'repeat-outline' },
} satisfies Record<string, { label: string; hint: string; icon: IconName }>;

export function TripFields() {
  const styles = useStyles();
  const { planner } = useApp();
  const { start, destination, via } = useStore(planner.store);
  const needsVia = start !== null && destination !== null && isRoundTrip(start, destination);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fields}>
          <TripField field="start" spot={start} />
          <View style={styles.rule} />
          <TripField field="destination" spot={destination} />
        </View>
        <IconButton
          icon="swap-vertical"
          label="Swap start and destination"
          disabled={!start && !destination}
          onPress={planner.swap}
        />
      </View>
      {(needsVia || via) && (
        <View style={styles.row}>
          <View style={styles.fields}>
            <View style={styles.rule} />
            <TripField field="via" spot={via} />
          </View>
          {via && (
            <IconButton
              icon="close"
              label={`Do not go via ${via.label}`}
              onPress={() => void planner.goVia(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

function TripField({ field, spot }: { field: keyof typeof FIELDS; spot: Spot | null }) {
  const styles = useStyles();
  const { label, hint, icon } = FIELDS[field];
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${spot?.label ?? hint}`}
      onPress={() => router.navigate({ pathname: '/pick', params: { field } })}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Icon name={icon} color="clayInk" />
      <View style={styles.fields}>
        <Type variant="caption" color="inkSoft">
          {label}
        </Type>
        <Type variant={spot ? 'proseBold' : 'prose'} color={spot ? 'ink' : 'inkSoft'} numberOfLines={2}>
          {spot?.label ?? hint}
        </Type>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.ruleBold,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.md },
  fields: { flex: 1 },
  field: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  pressed: { backgroundColor: colors.cardPressed },
  rule: { height: 1, marginLeft: space.xxxl, backgroundColor: colors.rule },
}));
