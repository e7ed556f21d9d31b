import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { ActionButton, themedStyles, Notice, Screen, SegmentPicker, useTokens } from '@/components/ui';
import { shareCardImage } from '@/lib/device/cardImage';
import type { TrackStats } from '@/lib/hike/trackStats';
import type { CardTheme, Hike } from '@/lib/hike/types';

import { HikeCard } from './HikeCard';
import { SavedHike } from './SavedHike';

const TITLE = 'Hike Card';
const WIDEST_CARD = 420;
const OUTLINE_POINTS = 600;
const THEME_OPTIONS: { value: CardTheme; label: string }[] = [
  { value: 'forest', label: 'Forest' },
  { value: 'sand', label: 'Sand' },
  { value: 'slate', label: 'Slate' },
];

function CardMaker({ hike, stats }: { hike: Hike; stats: TrackStats }) {
  const styles = useStyles();
  const { space } = useTokens();
  const { hikes } = useApp();
  const width = Math.min(WIDEST_CARD, Math.floor(useWindowDimensions().width) - 2 * space.lg);
  const card = useRef<View>(null);
  const lines = useMemo(() => stats.lines(OUTLINE_POINTS), [stats]);
  const [theme, setTheme] = useState<CardTheme>(hike.card?.theme ?? 'forest');
  const sharing = useMutation({
    async mutationFn() {
      if (!card.current) return;
      const imagePath = `hike-${hike.id}.png`;
      // Noted first, so that no image exists which deleting the hike would miss.
      await hikes.keepCard(hike.id, theme, imagePath);
      await shareCardImage(card.current, imagePath);
    },
    gcTime: 0,
  });

  const footer = (
    <>
      {sharing.isError && (
        <Notice
          compact
          kind="error"
          title="The card was not shared"
          message="Check that the phone has free storage, then try again."
        />
      )}
      <SegmentPicker label="Card theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      <ActionButton
        label="Share"
        icon="share-outline"
        size="large"
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
  return (
    <Screen title={TITLE} back footer={footer}>
      <View style={styles.preview}>
        <HikeCard ref={card} hike={hike} lines={lines} theme={theme} width={width} />
      </View>
    </Screen>
  );
}

export function HikeCardScreen() {
  return <SavedHike title={TITLE}>{(hike, stats) => <CardMaker hike={hike} stats={stats} />}</SavedHike>;
}

const useStyles = themedStyles(({ radius }) => ({
  preview: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
}));
