import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { IconTile, makeStyles, Type, useTheme, type IconName } from '@/components/ui';

interface PickerRowProps {
  icon: IconName;
  name: string;
  detail?: string;
  distance?: string;
  isAccented?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function PickerRow({
  icon,
  name,
  detail,
  distance,
  isAccented,
  busy = false,
  onPress,
}: PickerRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={[name, detail, distance].filter(Boolean).join(', ')}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile icon={icon} size={36} tone={isAccented ? 'clay' : 'plain'} />
      <View style={styles.words}>
        <Type variant="rowHead" numberOfLines={2}>
          {name}
        </Type>
        {detail ? (
          <Type variant="aside" color="inkSoft">
            {detail}
          </Type>
        ) : null}
      </View>
      {distance ? (
        <Type variant="asideBold" color="inkSoft">
          {distance}
        </Type>
      ) : null}
      {busy && <ActivityIndicator color={colors.clayInk} aria-hidden />}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
  },
  pressed: { backgroundColor: colors.cardPressed },
  words: { flex: 1 },
}));
