import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, RowButton, themedStyles, Type, useIsCramped, useUnits } from '@/components/ui';
import { formatClock } from '@/lib/format/drive';
import { isolate, joinFacts } from '@/lib/format/text';
import type { TimedLeg } from '@/lib/itinerary/types';

import { describeLeg, legsToShow } from './wording';

/** The narrow face keeps most names on one line beside the row's buttons. */
export const ROW_NAME = { fontSize: 19, lineHeight: 22 };
export const TILE = 28;
/** From a row's edge to its tile. The thread runs through the tiles' middles. */
export const TILE_INSET = 10;

/** The drive between two rows, with the vias on it. With no legs yet it keeps its height. */
export function LegLines({ legs, since }: { legs: readonly TimedLeg[]; since?: number }) {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View style={styles.legs}>
      {legsToShow(legs).map(({ leg, endsAtVia }) => (
        <View key={leg.to.id}>
          <Type variant="caption" color="inkSoft" style={styles.leg}>
            {describeLeg(leg, units)}
          </Type>
          {endsAtVia && (
            <View style={styles.via}>
              <View style={styles.viaDot} />
              <Type variant="asideBold">
                {joinFacts(`Via ${isolate(leg.to.name)}`, leg.times && formatClock(leg.times.arrival, since))}
              </Type>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

/** A smaller `RowButton`, which drops its word where a row has little room. */
export function TimelineButton({ label, ...button }: ComponentProps<typeof RowButton>) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <RowButton
      {...button}
      label={isCramped ? undefined : label}
      style={[styles.button, !isCramped && styles.wideButton]}
    />
  );
}

interface EndRowProps {
  mark: 'A' | 'B' | 'night';
  name: string;
  detail: string;
  children?: ReactNode;
}

/** Where the drive, or one of its days, starts or ends. */
export function EndRow({ mark, name, detail, children }: EndRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.end}>
      <View style={styles.disc}>
        {mark === 'night' ? (
          <Icon name="moon" size={14} color="page" />
        ) : (
          <Type variant="kicker" color="page" allowFontScaling={false} aria-hidden>
            {mark}
          </Type>
        )}
      </View>
      <View accessible style={styles.words}>
        <Type variant="trayHeadSmall" style={styles.name}>
          {name}
        </Type>
        <Type variant="caption" color="inkSoft">
          {detail}
        </Type>
      </View>
      {children}
    </View>
  );
}

const VIA_DOT = 12;
const THREAD_X = TILE_INSET + TILE / 2;

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  legs: {
    minHeight: 20,
    marginLeft: THREAD_X - 1,
    paddingLeft: TILE / 2 + TILE_INSET - 1,
    borderLeftWidth: 2,
    borderColor: colors.ruleBold,
  },
  leg: { paddingVertical: 1.5 },
  via: { justifyContent: 'center', paddingVertical: space.xxs },
  viaDot: {
    position: 'absolute',
    left: -THREAD_X - VIA_DOT / 2,
    width: VIA_DOT,
    height: VIA_DOT,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.ink,
    backgroundColor: colors.page,
  },
  button: { minWidth: size.target, minHeight: size.target, borderRadius: radius.tile },
  wideButton: { minWidth: 60 },
  end: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', paddingLeft: TILE_INSET },
  disc: {
    width: TILE,
    height: TILE,
    marginRight: TILE_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
  name: ROW_NAME,
  words: { flex: 1 },
}));
