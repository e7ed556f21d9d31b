import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS, Icon, makeStyles, Type } from '@/components/ui';
import { toPosition, type LatLon, type Position } from '@/lib/geo/point';
import type { Category } from '@/lib/places/types';
import { CATEGORY_COLORS } from '@/lib/theme';

import { MARK_COLORS } from './layers';
import type { OutdoorMapProps } from './types';

/** A view centred on a position. */
export interface Pin {
  id: string;
  position: Position;
  view: ReactElement;
}

const LABEL_HEIGHT = 22;

function EndPin({ letter, label }: { letter: string; label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.labelled}>
      <View style={[styles.disc, styles.end]}>
        <Type variant="tag" color="onClay" allowFontScaling={false}>
          {letter}
        </Type>
      </View>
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

function PlacePin({ category }: { category: Category }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.place, { backgroundColor: CATEGORY_COLORS[category] }]}>
      <Icon name={CATEGORY_ICONS[category]} size={18} color="onClay" />
    </View>
  );
}

export function pinsOf({ start, destination, stops = [], places, selectedPlaceId }: OutdoorMapProps): Pin[] {
  const pins: Pin[] = [];
  const add = (id: string, point: LatLon, view: ReactElement) =>
    pins.push({ id, position: toPosition(point), view });
  if (destination) add('destination', destination, <EndPin letter="B" label={destination.label} />);
  if (start) add('start', start, <EndPin letter="A" label={start.label} />);
  stops.forEach((stop, index) => add(`stop-${index}`, stop, <StopPin number={index + 1} />));
  const selected = places?.find(({ id }) => id === selectedPlaceId);
  if (selected) add(`place-${selected.id}`, selected, <PlacePin category={selected.category} />);
  return pins;
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: MARK_COLORS.ring,
    boxShadow: shadow.pin,
  },
  end: { width: 26, height: 26, backgroundColor: MARK_COLORS.dark },
  stop: { width: 30, height: 30, backgroundColor: colors.clay },
  place: { width: 34, height: 34 },
  // The padding balances the label, which keeps the disc on the position.
  labelled: { width: 100, alignItems: 'center', paddingTop: LABEL_HEIGHT + space.xxs, gap: space.xxs },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.floating,
  },
}));
