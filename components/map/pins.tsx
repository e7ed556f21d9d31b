import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryIcon, themedStyles, Type } from '@/components/ui';
import { toPosition, type LatLon, type Position } from '@/lib/geo/point';
import type { Category, Spot } from '@/lib/places/types';
import { CATEGORY_COLORS } from '@/lib/theme';

import { MARK_COLORS } from './layers';
import type { Mark } from './marks';
import type { MapPlace, OutdoorMapProps } from './types';

/** A view centred on a position. */
export interface Pin {
  id: string;
  position: Position;
  view: ReactElement;
  /** Left to itself, each renderer would stack pins in its own way. */
  zIndex: number;
}

const LABEL_HEIGHT = 22;

function EndPin({ letter, label }: { letter: string; label: string | null }) {
  const styles = useStyles();
  const disc = (
    <View style={[styles.disc, styles.end]}>
      <Type variant="tag" color="onClay" allowFontScaling={false}>
        {letter}
      </Type>
    </View>
  );
  if (label === null) return disc;
  return (
    <View style={styles.labelled}>
      {disc}
      <View style={styles.label}>
        <Type variant="caption" numberOfLines={1} allowFontScaling={false}>
          {label}
        </Type>
      </View>
    </View>
  );
}

function StopPin({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.stop]}>
      <Type variant="kicker" color="onClay" allowFontScaling={false}>
        {number}
      </Type>
    </View>
  );
}

/** The disc beneath it is a layer, which is there before a pan brings the number into view. */
const CountPin = memo(function CountPin({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <Type variant="caption" color="onClay" allowFontScaling={false} style={styles.count}>
      {count}
    </Type>
  );
});

function PlacePin({ category }: { category: Category }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.place, { backgroundColor: CATEGORY_COLORS[category] }]}>
      <CategoryIcon category={category} size={18} color="onClay" />
    </View>
  );
}

export function pinsOf(
  { start, destination, stops = [], onPressPlace }: OutdoorMapProps,
  selected: MapPlace | undefined,
  discs: readonly Mark[],
): Pin[] {
  // A name would cover the places around it.
  const nameOf = ({ label }: Spot) => (onPressPlace ? null : label);
  const pins: Pin[] = [];
  const add = (id: string, zIndex: number, point: LatLon, view: ReactElement) =>
    pins.push({ id, zIndex, position: toPosition(point), view });
  for (const disc of discs)
    add(`count-${disc.lat},${disc.lon}`, 1, disc, <CountPin count={disc.places.length} />);
  if (destination) add('destination', 2, destination, <EndPin letter="B" label={nameOf(destination)} />);
  if (start) add('start', 3, start, <EndPin letter="A" label={nameOf(start)} />);
  stops.forEach((stop, index) => add(`stop-${index}`, 4, stop, <StopPin number={index + 1} />));
  if (selected) add(`place-${selected.id}`, 5, selected, <PlacePin category={selected.category} />);
  return pins;
}

const useStyles = themedStyles(({ colors, space, radius, shadow }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: MARK_COLORS.ring,
    boxShadow: shadow.pin,
  },
  count: { width: 40, textAlign: 'center', fontWeight: '700' },
  end: { width: 26, height: 26, backgroundColor: MARK_COLORS.dark },
  stop: { width: 30, height: 30, backgroundColor: colors.clay },
  place: { width: 34, height: 34 },
  // The padding balances the label, which keeps the disc on the position.
  labelled: { width: 112, alignItems: 'center', paddingTop: LABEL_HEIGHT + space.xxs, gap: space.xxs },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.floating,
  },
}));
