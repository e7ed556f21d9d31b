import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking, Platform, Pressable, View } from 'react-native';
import { Icon, themedStyles, Type, useUnits, type IconName } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';
import { factsOf } from '@/lib/places/facts';
import type { Fact, Place } from '@/lib/places/types';

const coordinatesOf = ({ lat, lon }: LatLon) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

interface FactLineProps {
  label: string;
  value: string;
  isMonospace?: boolean;
  action?: {
    role: 'link' | 'button';
    verb: string;
    icon: IconName;
    done?: string;
    run: () => Promise<unknown>;
  };
}

function FactLine({ label, value, isMonospace = false, action }: FactLineProps) {
  const styles = useStyles();
  const [outcome, setOutcome] = useState<string>();
  const words = (
    <>
      <Type variant="aside" color="inkSoft" aria-live="polite">
        {outcome ?? label}
      </Type>
      <Type
        variant="asideBold"
        color={action?.role === 'link' ? 'clayInk' : 'ink'}
        style={[styles.value, isMonospace && styles.monospace]}
      >
        {value}
      </Type>
    </>
  );
  if (!action) return <View style={styles.line}>{words}</View>;
  const run = () =>
    action.run().then(
      () => setOutcome(action.done),
      () => setOutcome(`Could not ${action.verb.toLowerCase()}`),
    );
  return (
    <Pressable
      role={action.role}
      aria-label={`${action.verb} ${label}, ${value}`}
      onPress={() => void run()}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      {words}
      <Icon name={action.icon} size={16} color="clayInk" />
    </Pressable>
  );
}

export function FactList({ place, leading }: { place: Place; leading: Fact[] }) {
  const units = useUnits();
  const coordinates = coordinatesOf(place);
  async function copy() {
    if (!(await setStringAsync(coordinates))) throw new Error('The clipboard refused the text');
  }
  return (
    <View>
      {[...leading, ...factsOf(place, units)].map(({ label, value, url }) => (
        <FactLine
          key={label}
          label={label}
          value={value}
          action={
            url
              ? { role: 'link', verb: 'Open', icon: 'open-outline', run: () => Linking.openURL(url) }
              : undefined
          }
        />
      ))}
      <FactLine
        label="Coordinates"
        value={coordinates}
        isMonospace
        action={{ role: 'button', verb: 'Copy', icon: 'copy-outline', done: 'Copied', run: copy }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  line: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  pressed: { backgroundColor: colors.cardPressed },
  value: { flex: 1, textAlign: 'right' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13 },
}));
