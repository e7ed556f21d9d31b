import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Credited } from '@/lib/places/credits';
import type { ColorName } from '@/lib/theme';
import { DataCredit } from './DataCredit';
import { SIDE_PANEL, useHasSidePanel } from './sidePanel';
import { BAR_TEXT_SCALE, BarText } from './textScale';
import { themedStyles, useTokens } from './theme';
import { Type } from './Type';

/** What a list leaves under its last row, besides the bottom inset, so that the bar never covers it. */
const ACTION_BAR_CLEARANCE = 132;

/** The clearance with the bottom inset, and with what large text adds to the bar. */
export function useBarClearance(): number {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaInsets().bottom + ACTION_BAR_CLEARANCE * Math.min(Math.max(fontScale, 1), BAR_TEXT_SCALE);
}

const MARGIN = 14;

interface ActionBarProps {
  title?: string;
  summary?: string;
  /** The colour of what the bar floats over. */
  ground?: ColorName;
  /** The places and routes on screen, for their credit. */
  shown: readonly Credited[];
  /** Leaves more room to the list above it. */
  slim?: boolean;
  /** Stands beside the credit. */
  note?: ReactNode;
  /** The main button, after at most one outlined one. */
  children: ReactNode;
}

/** Floats over the bottom of its parent, with the data credit beneath it. */
export function ActionBar({
  title,
  summary,
  ground = 'cardLifted',
  shown,
  slim,
  note,
  children,
}: ActionBarProps) {
  const styles = useStyles();
  const { colors } = useTokens();
  const insets = useSafeAreaInsets();
  const isInSidePanel = useHasSidePanel() && ground === 'cardLifted';
  return (
    <View style={[styles.anchor, isInSidePanel && SIDE_PANEL, { paddingBottom: insets.bottom }]}>
      <View style={[styles.skirt, { backgroundColor: colors[ground] }]} />
      <BarText>
        <View style={[styles.bar, slim && styles.slim]}>
          {title !== undefined && (
            <View style={styles.words}>
              <Type variant="groupHead">{title}</Type>
              {summary ? (
                <Type variant="caption" color="inkSoft">
                  {summary}
                </Type>
              ) : null}
            </View>
          )}
          {children}
        </View>
        <View style={styles.footnotes}>
          <DataCredit shown={shown} />
          {note}
        </View>
      </BarText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size, shadow }) => ({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Keeps scrolled rows from showing beside and beneath the bar.
  skirt: { position: 'absolute', top: radius.bar, right: 0, bottom: 0, left: 0 },
  bar: {
    width: '100%',
    maxWidth: size.content,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: MARGIN,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.cardLifted,
    boxShadow: shadow.bar,
  },
  slim: { padding: 6 },
  words: { flex: 1 },
  footnotes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
}));
