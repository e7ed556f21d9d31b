import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '@/components/safety/Landscape';
import {
  ActionButton,
  BarText,
  goBack,
  IconButton,
  IconTile,
  themedStyles,
  Type,
  useSingleTap,
} from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { describeFreeStarts, FREE_STARTS } from '@/lib/unlock/freeStarts';

import { Benefits } from './Benefits';
import { leaveAfterPurchase, LOCKED_FEATURES } from './lockedFeatures';
import { PurchaseControls } from './PurchaseControls';
import { useFreeStartsLeft } from './useFreeStartsLeft';
import { useIsUnlocked } from './useIsUnlocked';

function whyItOpened(asked: string | undefined, left: number): string {
  const [, feature] = Object.entries(LOCKED_FEATURES).find(([name]) => name === asked) ?? [];
  if (feature) return `${feature.title}.`;
  return left === 0
    ? `You have used your ${FREE_STARTS} free Quests.`
    : `You have ${describeFreeStarts(left)}.`;
}

export function UpgradeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isUnlocked = useIsUnlocked();
  const left = useFreeStartsLeft();
  const asked = useLocalSearchParams<{ for?: string }>().for;
  const [wasLocked] = useState(!isUnlocked);
  const dismiss = useSingleTap(goBack);

  useEffect(() => {
    if (!wasLocked || !isUnlocked) return;
    haptics.success();
    leaveAfterPurchase();
  }, [wasLocked, isUnlocked]);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.scenery}>
        <Landscape />
      </Pressable>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]} onAccessibilityEscape={goBack}>
        <View style={styles.header}>
          <IconTile icon="lock-open-outline" size={44} />
          <Type variant="kicker" color="clayInk" role="heading" style={styles.title}>
            Upgrade
          </Type>
          <IconButton icon="close" label="Close" kind="plain" onPress={goBack} />
        </View>
        <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.body}>
          <Type variant="figure">{isUnlocked ? 'You have the full version' : 'Unlock the full version'}</Type>
          {!isUnlocked && <Type color="inkSoft">{whyItOpened(asked, left)}</Type>}
          <Benefits />
        </ScrollView>
        <View style={styles.footer}>
          <BarText>
            {isUnlocked ? <ActionButton label="Done" size="large" onPress={goBack} /> : <PurchaseControls />}
          </BarText>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  // Reaches under the sheet's round corners.
  scenery: {
    flexGrow: 1,
    minHeight: radius.tray + space.lg,
    width: '100%',
    maxWidth: size.content,
    marginBottom: -radius.tray,
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    borderTopLeftRadius: radius.tray,
    borderTopRightRadius: radius.tray,
    backgroundColor: colors.cardLifted,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.tray,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  body: { gap: space.sm, paddingHorizontal: space.tray, paddingBottom: space.sm },
  footer: {
    paddingHorizontal: space.tray,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
}));
