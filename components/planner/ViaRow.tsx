import { useWindowDimensions, View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { IconButton, themedStyles, Type } from '@/components/ui';
import { allVias, labelIn, withViaMoved, type PickedSpot, type TripForm } from '@/lib/planner/trip';

/** With less room, the buttons go under the name. */
const LEAST_LABEL_WIDTH = 96;
const MOVES = [
  { step: -1, icon: 'chevron-up', word: 'earlier' },
  { step: 1, icon: 'chevron-down', word: 'later' },
] as const;

export function ViaRow({ via, form }: { via: PickedSpot; form: TripForm }) {
  const styles = useStyles();
  const { planner } = useApp();
  const { fontScale } = useWindowDimensions();
  const label = labelIn(form, via);
  const canMove = form.isRoundTrip || allVias(form).length > 1;
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <View style={styles.content}>
        <Type
          variant="asideBold"
          aria-label={`Via ${label}`}
          numberOfLines={2}
          style={[styles.label, { minWidth: LEAST_LABEL_WIDTH * fontScale }]}
        >
          {label}
        </Type>
        <View style={styles.buttons}>
          {canMove &&
            MOVES.map(({ step, icon, word }) => (
              <IconButton
                key={step}
                kind="plain"
                color="inkSoft"
                icon={icon}
                label={`Go via ${label} ${word}`}
                disabled={!withViaMoved(form, via, step)}
                onPress={() => planner.moveVia(via, step)}
              />
            ))}
          <IconButton
            kind="plain"
            color="inkSoft"
            icon="close"
            label={`Do not go via ${label}`}
            onPress={() => planner.removeVia(via)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Centred under the icons of the two ends.
  dot: {
    width: 8,
    height: 8,
    marginLeft: 22,
    marginRight: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.clayInk,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  label: { flex: 1, paddingVertical: space.sm },
  buttons: { flexDirection: 'row' },
}));
