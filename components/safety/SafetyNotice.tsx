import Constants from 'expo-constants';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, IconTile, themedStyles, Type } from '@/components/ui';

import { Landscape } from './Landscape';

export function SafetyNotice({ onAcknowledge }: { onAcknowledge: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.mark}>
          <IconTile icon="trail-sign" />
          <Type variant="trayHeadSmall">{Constants.expoConfig?.name}</Type>
        </View>
        <View style={styles.art}>
          <Landscape />
        </View>
        <View style={styles.words}>
          <Type variant="figure" role="heading">
            Check before you go
          </Type>
          <Type color="inkSoft">
            Places come from map data that can be wrong or out of date. Check access, closures, weather, fees,
            hours, difficulty and conditions with official sources before you go.
          </Type>
        </View>
      </ScrollView>
      <ActionButton label="I understand" size="large" onPress={onAcknowledge} style={styles.button} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  page: { flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center', backgroundColor: colors.page },
  body: { flexGrow: 1 },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
  },
  art: { flex: 1, minHeight: 120, marginTop: space.md, overflow: 'hidden' },
  words: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xl },
  button: { margin: space.xl, borderRadius: radius.pill },
}));
