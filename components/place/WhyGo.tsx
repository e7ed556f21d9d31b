import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TierMark } from '@/components/placeList/TierMark';
import { EFFORT_WORDS, TIER_WORDS } from '@/components/placeList/wording';
import { CategoryTile, Icon, IconTile, themedStyles, Type, useUnits, type IconName } from '@/components/ui';
import type { PlaceInState } from '@/lib/places/target';
import { warningOf } from '@/lib/places/facts';
import type { Effort } from '@/lib/places/types';

import { figureOf, kickerOf } from './describePlace';
import { InfoRow } from './InfoRow';

const EFFORT_ICONS: Record<Exclude<Effort, 'permit'>, IconName> = {
  roadside: 'car-outline',
  walk: 'walk-outline',
  hike: 'footsteps-outline',
  'long-hike': 'footsteps-outline',
  boat: 'boat-outline',
};

function Badge({ mark, label, isAccent }: { mark: ReactNode; label: string; isAccent?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isAccent && styles.accent]}>
      {mark}
      <Type variant="asideBold" color={isAccent ? 'clayInk' : 'inkSoft'} style={styles.label}>
        {label}
      </Type>
    </View>
  );
}

/** The head of a place's page: what it is, why to go, and what stands in the way. */
export function WhyGo({ place, where }: { place: PlaceInState; where: string | null }) {
  const styles = useStyles();
  const { name, category, guide } = place;
  const figure = figureOf(place, useUnits());
  const warning = warningOf(place);
  // A permit is told by the warning.
  const effort = guide?.effort === 'permit' ? undefined : guide?.effort;
  const markOf = (icon: IconName) => <Icon name={icon} size={16} color="inkSoft" />;
  return (
    <>
      <View style={styles.head}>
        <View style={styles.words}>
          <Type variant="kicker" color="clayInk">
            {kickerOf(place)}
          </Type>
          <Type variant="screenHead" role="heading">
            {name}
          </Type>
          {where && (
            <Type variant="aside" color="inkSoft">
              {where}
            </Type>
          )}
        </View>
        {category ? (
          <CategoryTile category={category} size={52} />
        ) : (
          <IconTile icon="location-outline" tone="plain" size={52} />
        )}
      </View>
      {guide?.line && <Type>{guide.line}</Type>}
      {(guide || figure) && (
        <View style={styles.badges}>
          {guide && <Badge isAccent mark={<TierMark tier={guide.tier} />} label={TIER_WORDS[guide.tier]} />}
          {effort && <Badge mark={markOf(EFFORT_ICONS[effort])} label={EFFORT_WORDS[effort]} />}
          {figure && <Badge mark={null} label={figure} />}
        </View>
      )}
      {warning && (
        <InfoRow tone="caution" icon="warning-outline" title={warning.title} message={warning.message} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.tile,
    backgroundColor: colors.cardPressed,
  },
  accent: { backgroundColor: colors.clayWash },
  label: { flexShrink: 1 },
}));
