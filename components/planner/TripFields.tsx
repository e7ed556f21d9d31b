import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/AppContext';
import { Icon, IconButton, Tappable, themedStyles, Type, type IconName } from '@/components/ui';
import { requestOf } from '@/lib/planner/plannerState';
import { labelIn, type PickedSpot } from '@/lib/planner/trip';
import type { TypeVariant } from '@/lib/theme';

import { pickPlace } from './pickPlace';
import { TripOptions } from './TripOptions';
import { ViaRow } from './ViaRow';

const ENDS = {
  start: { label: 'Start', hint: 'Where from?', icon: 'radio-button-on-outline' },
  destination: { label: 'Destination', hint: 'Where to?', icon: 'location' },
} satisfies Record<string, { label: string; hint: string; icon: IconName }>;

/** The whole trip in one card: its points in driving order, then its options. */
export function TripFields({ isLead = false }: { isLead?: boolean }) {
  const styles = useStyles();
  const { planner } = useApp();
  const form = useStore(planner.store, useShallow(requestOf));
  const { start, vias, destination, viasHome } = form;
  const viaRow = (via: PickedSpot) => <ViaRow key={`${via.lat},${via.lon}`} via={via} form={form} />;
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <EndField end="start" value={start && labelIn(form, start)} variant={start ? 'proseBold' : 'prose'} />
        <IconButton
          kind="plain"
          icon="swap-vertical"
          label="Swap start and destination"
          disabled={!start && !destination}
          onPress={planner.swap}
        />
      </View>
      {vias.map(viaRow)}
      <View style={styles.rule} />
      <View style={styles.row}>
        <EndField
          end="destination"
          value={destination && labelIn(form, destination)}
          variant={isLead ? 'figure' : 'proseBold'}
        />
      </View>
      {viasHome.map(viaRow)}
      <TripOptions />
    </View>
  );
}

interface EndFieldProps {
  end: keyof typeof ENDS;
  value: string | null;
  variant: TypeVariant;
}

function EndField({ end, value, variant }: EndFieldProps) {
  const styles = useStyles();
  const { label, hint, icon } = ENDS[end];
  return (
    <Tappable aria-label={`${label}: ${value ?? hint}`} onPress={() => pickPlace(end)} style={styles.field}>
      <Icon name={icon} color="clayInk" />
      <Type
        variant={variant}
        color={variant === 'prose' ? 'inkSoft' : 'ink'}
        numberOfLines={2}
        style={styles.value}
      >
        {value ?? hint}
      </Type>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.ruleBold,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  field: {
    flex: 1,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  value: { flex: 1 },
  rule: { height: 1, marginLeft: space.xxxl, backgroundColor: colors.rule },
}));
