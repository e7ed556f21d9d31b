import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from './theme';
import { Type } from './Type';

/** What a list leaves under its last row, besides the bottom inset, so that the bar never covers it. */
export const ACTION_BAR_CLEARANCE = 120;

const MARGIN = 14;

interface ActionBarProps {
  title?: string;
  summary?: string;
  /** The main button, after at most one outlined one. */
  children: ReactNode;
}

/** Floats over the bottom of its parent. */
export function ActionBar({ title, summary, children }: ActionBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: Math.max(insets.bottom, MARGIN) }]}>
      <View style={styles.bar}>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  anchor: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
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
  words: { flex: 1 },
}));
