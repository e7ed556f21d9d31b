import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, Type } from '@/components/ui';
import { stateRuns, type StateRun } from '@/lib/discovery/preview';
import type { Discovery, Stretch } from '@/lib/discovery/types';
import type { RouteLine } from '@/lib/geo/routeLine';
import { loadStateAtlas } from '@/lib/geo/states';
import type { Stop } from '@/lib/quest/types';

const BARS = 36;
const BAR_HEIGHT = 24;
const DOT = 10;
/** About what one letter of a state's name takes. */
const LETTER_WIDTH = 7;

function countByBar(places: readonly Discovery[], lengthM: number): number[] {
  const counts = new Array<number>(BARS).fill(0);
  for (const { alongRouteM } of places) {
    const bar = Math.min(BARS - 1, Math.floor((alongRouteM / lengthM) * BARS));
    counts[bar] = (counts[bar] ?? 0) + 1;
  }
  return counts;
}

interface RouteStripProps {
  line: RouteLine;
  places: readonly Discovery[];
  stops: readonly Stop[];
  unsearched: readonly Stretch[];
  onJump: (alongM: number) => void;
}

/** The whole drive from left to right: where places cluster, state borders, stops and what is not searched. */
export function RouteStrip({ line, places, stops, unsearched, onJump }: RouteStripProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [runs, setRuns] = useState<StateRun[]>([]);
  useEffect(() => {
    void loadStateAtlas().then((atlas) => setRuns(stateRuns(line, atlas)));
  }, [line]);

  const lengthM = Math.max(1, line.lengthM);
  const xOf = (alongM: number) => Math.min(1, alongM / lengthM) * width;
  const counts = countByBar(places, lengthM);
  const most = Math.max(1, ...counts);

  return (
    <View
      accessible
      role="img"
      aria-label={`Places along the drive: ${runs.map(({ state }) => state).join(', ') || 'start to destination'}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // A press event has no position on the web, while the responder's has one everywhere.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onJump((nativeEvent.locationX / width) * lengthM)}
      style={styles.strip}
    >
      <View style={styles.drawing}>
        {unsearched.map(([fromM, toM]) => (
          <View key={fromM} style={[styles.gap, { left: xOf(fromM), width: xOf(toM) - xOf(fromM) }]} />
        ))}
        <View style={styles.bars}>
          {counts.map((count, bar) => (
            <View key={bar} style={[styles.bar, { height: Math.sqrt(count / most) * BAR_HEIGHT }]} />
          ))}
        </View>
        {runs.map(({ state, fromM }, index) => {
          const room = xOf(runs[index + 1]?.fromM ?? lengthM) - xOf(fromM);
          return (
            <View
              key={index}
              style={[styles.state, index > 0 && styles.border, { left: xOf(fromM), width: room }]}
            >
              {room > state.length * LETTER_WIDTH && (
                <Type variant="tag" color="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {state}
                </Type>
              )}
            </View>
          );
        })}
        {stops.map(({ id, place }) => (
          <View key={id} style={[styles.stop, { left: xOf(place.alongRouteM) - DOT / 2 }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  strip: { flex: 1, height: size.button, marginRight: 4 },
  drawing: { flex: 1, pointerEvents: 'none' },
  bars: {
    height: BAR_HEIGHT + 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
    borderBottomWidth: 2,
    borderColor: colors.inkSoft,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.clayInk,
    opacity: 0.55,
  },
  gap: {
    position: 'absolute',
    height: BAR_HEIGHT + 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.cautionRule,
    backgroundColor: colors.cautionWash,
  },
  state: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'flex-end' },
  border: { borderLeftWidth: 1, borderColor: colors.inkSoft },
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
