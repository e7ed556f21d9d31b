import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, goBack, IconButton, IconTile, makeStyles, Type } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { describeFreeStarts, FREE_STARTS } from '@/lib/unlock/freeStarts';

import { Benefits } from './Benefits';
import { PurchaseControls } from './PurchaseControls';
import { useFreeStartsLeft } from './useFreeStartsLeft';
import { useIsUnlocked } from './useIsUnlocked';

export function UpgradeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isUnlocked = useIsUnlocked();
  const left = useFreeStartsLeft();
  const [wasLocked] = useState(!isUnlocked);

  useEffect(() => {
    if (!wasLocked || !isUnlocked) return;
    haptics.success();
    goBack();
  }, [wasLocked, isUnlocked]);

  const standing =
    left === 0 ? `You have used your ${FREE_STARTS} free Quests.` : `You have ${describeFreeStarts(left)}.`;
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={goBack} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]} onAccessibilityEscape={goBack}>
        <View style={styles.header}>
          <IconTile icon="lock-open-outline" size={44} />
          <Type variant="kicker" color="clayInk" role="heading" style={styles.title}>
            Upgrade
          </Type>
          <IconButton icon="close" label="Close" kind="plain" onPress={goBack} />
        </View>
        <ScrollView contentContainerStyle={styles.body}>
          <Type variant="figure">{isUnlocked ? 'You have the full version' : 'Unlock the full version'}</Type>
          {!isUnlocked && <Type color="inkSoft">{standing} One purchase adds all of this for good.</Type>}
          <Benefits />
        </ScrollView>
        <View style={styles.footer}>
          {isUnlocked ? <ActionButton label="Done" size="large" onPress={goBack} /> : <PurchaseControls />}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    marginTop: space.lg,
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
  body: { gap: space.sm, paddingHorizontal: space.tray },
  footer: { paddingHorizontal: space.tray, paddingVertical: space.md },
}));
