import type { Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RouteOutline, useUnits } from '@/components/ui';
import { formatElapsed } from '@/lib/format/time';
import { formatHeight } from '@/lib/format/units';
import type { Position } from '@/lib/geo/point';
import type { CardTheme, Hike } from '@/lib/hike/types';
import { formatGain, formatHikeDate, formatWalked } from '@/lib/hike/wording';
import { TYPE_STYLES, type TypeVariant } from '@/lib/theme';
import { CARD_COLORS } from '@/lib/theme/cards';

const PADDING = 20;

interface HikeCardProps {
  hike: Hike;
  lines: Position[][];
  theme: CardTheme;
  width: number;
  ref: Ref<View>;
}

/** The card is an image for others, so its text ignores this phone's text size. */
function CardText({ variant, color, children }: { variant: TypeVariant; color: string; children: string }) {
  return (
    <Text allowFontScaling={false} style={[TYPE_STYLES[variant], { color }]}>
      {children}
    </Text>
  );
}

export function HikeCard({ hike, lines, theme, width, ref }: HikeCardProps) {
  const units = useUnits();
  const { ground, ink, inkSoft, route } = CARD_COLORS[theme];
  const figures = [
    { label: 'Distance', value: formatWalked(hike.distanceM, units) },
    { label: 'Time', value: formatElapsed(hike.elapsedS) },
    { label: 'Gain', value: formatGain(hike, units) },
    { label: 'High point', value: formatHeight(hike.highM, units) },
  ];
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="hike-card"
      style={[styles.card, { width, backgroundColor: ground }]}
    >
      <View>
        <CardText variant="kicker" color={inkSoft}>
          {formatHikeDate(hike)}
        </CardText>
        <CardText variant="screenHead" color={ink}>
          {hike.title}
        </CardText>
      </View>
      <RouteOutline
        lines={lines}
        width={width - 2 * PADDING}
        // A fraction of a point would leave a pale line along the image's edge.
        height={Math.round(width * 0.6)}
        stroke={route}
        strokeWidth={4}
      />
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <CardText variant="figure" color={ink}>
              {value}
            </CardText>
            <CardText variant="caption" color={inkSoft}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: PADDING, gap: PADDING / 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: PADDING / 2 },
  figure: { width: '50%' },
});
