import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { themedStyles, Type, useTokens, useUnits } from '@/components/ui';
import type { Discovery, Stretch } from '@/lib/discovery/types';
import { formatMarker } from '@/lib/format/route';
import { joinWithCommas } from '@/lib/format/text';
import type { RouteLine } from '@/lib/geo/routeLine';
import { STATE_NAMES } from '@/lib/geo/stateNames';
import type { Stop } from '@/lib/quest/types';
import { PIN_COLORS } from '@/lib/theme/mapColors';

import { useStateRuns } from '../useStateRuns';

const BARS = 36;
const BAR_HEIGHT = 22;
const BARS_HEIGHT = BAR_HEIGHT + 2;
const BAR_GAP = 1;
const STEPS = 10;
const SPOKEN_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const DOT = 10;
/** The most that one letter of a state's name takes. */
const LETTER_WIDTH = 10;
const STATE_CODES = new Map(Object.entries(STATE_NAMES).map(([code, name]) => [name, code]));

function countByBar(places: readonly Discovery[], lengthM: number): number[] {
  const counts = new Array<number>(BARS).fill(0);
  for (const { alongRouteM } of places) {
    const bar = Math.min(BARS - 1, Math.floor((alongRouteM / lengthM) * BARS));
    counts[bar] = (counts[bar] ?? 0) + 1;
  }
  return counts;
}

/** All the bars as one outline, which costs a filter's tap far less than a view for each. */
function barsPath(counts: readonly number[], width: number): string {
  const most = Math.max(1, ...counts);
  const pitch = (width + BAR_GAP) / BARS;
  const top = `q0 -2 2 -2h${pitch - BAR_GAP - 4}q2 0 2 2`;
  const outlineOf = (count: number, bar: number) =>
    `M${bar * pitch} ${BARS_HEIGHT}v${2 - Math.sqrt(count / most) * BAR_HEIGHT}${top}V${BARS_HEIGHT}z`;
  return counts.map((count, bar) => (count > 0 ? outlineOf(count, bar) : '')).join('');
}

interface RouteStripProps {
  line: RouteLine;
  places: readonly Discovery[];
  stops: readonly Stop[];
  unsearched: readonly Stretch[];
  /** Where the phone is. */
  hereM?: number;
  onJump: (alongM: number) => void;
}

/** The whole drive from left to right: where places cluster, state borders, stops and what is not searched. */
export function RouteStrip({ line, places, stops, unsearched, hereM, onJump }: RouteStripProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { colors } = useTokens();
  const units = useUnits();
  const [atM, setAtM] = useState<number | null>(null);
  const runs = useStateRuns(line);

  const lengthM = Math.max(1, line.lengthM);
  const xOf = (alongM: number) => Math.min(1, alongM / lengthM) * width;

  const states = runs.map(({ state }) => state).join(', ') || 'start to destination';
  const atState = runs.findLast(({ fromM }) => fromM <= (atM ?? 0))?.state;

  function jump(alongM: number) {
    const onRouteM = Math.max(0, Math.min(lengthM, alongM));
    setAtM(onRouteM);
    onJump(onRouteM);
  }

  function step(command: string) {
    const direction = DIRECTIONS[command];
    if (direction) jump((atM ?? 0) + (direction * lengthM) / STEPS);
  }

  // React Native's types leave out the keys that a browser sends.
  const keys = { onKeyDown: ({ key }: { key: string }) => step(key) };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={`Places along the drive: ${states}`}
      aria-valuemin={0}
      aria-valuemax={STEPS}
      aria-valuenow={Math.round(((atM ?? 0) / lengthM) * STEPS)}
      aria-valuetext={joinWithCommas(formatMarker(atM ?? 0, lengthM, units), atState)}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...keys}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // A press event has no position on the web, while the responder's has one everywhere.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => jump((nativeEvent.locationX / width) * lengthM)}
      style={styles.strip}
    >
      <View style={styles.drawing}>
        {unsearched.map(([fromM, toM]) => (
          <View key={fromM} style={[styles.gap, { left: xOf(fromM), width: xOf(toM) - xOf(fromM) }]} />
        ))}
        <View style={styles.bars}>
          <Svg width={width} height={BARS_HEIGHT}>
            <Path d={barsPath(countByBar(places, lengthM), width)} fill={colors.clayInk} opacity={0.55} />
          </Svg>
        </View>
        {runs.map(({ state, fromM }, index) => {
          const room = xOf(runs[index + 1]?.fromM ?? lengthM) - xOf(fromM);
          const name = [state, STATE_CODES.get(state)].find(
            (words) => words && room > words.length * LETTER_WIDTH,
          );
          return (
            <View
              key={index}
              style={[styles.state, index > 0 && styles.border, { left: xOf(fromM), width: room }]}
            >
              {name && (
                <Type variant="tag" color="inkSoft" numberOfLines={1} allowFontScaling={false}>
                  {name}
                </Type>
              )}
            </View>
          );
        })}
        {stops.map(({ id, place }) => (
          <View key={id} style={[styles.stop, { left: xOf(place.alongRouteM) - DOT / 2 }]} />
        ))}
        {hereM !== undefined && (
          <View testID="You on the strip" style={[styles.stop, styles.you, { left: xOf(hereM) - DOT / 2 }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  strip: { flex: 1, height: size.target, marginLeft: 8, marginRight: 4 },
  drawing: { flex: 1, pointerEvents: 'none' },
  bars: { height: BARS_HEIGHT + 2, borderBottomWidth: 2, borderColor: colors.inkSoft },
  gap: {
    position: 'absolute',
    height: BAR_HEIGHT + 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.cautionRule,
    backgroundColor: colors.cautionWash,
  },
  state: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'flex-end' },
  border: { borderLeftWidth: 1, borderColor: colors.ruleBold },
  you: { backgroundColor: PIN_COLORS.you, transform: [{ scale: 1.4 }] },
  stop: {
    position: 'absolute',
    top: BAR_HEIGHT + 3 - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.cardLifted,
    backgroundColor: colors.ink,
  },
}));
