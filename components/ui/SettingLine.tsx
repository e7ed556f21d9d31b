import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { makeStyles } from './theme';
import { Type } from './Type';

interface SettingLineProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  value?: string;
  onPress?: () => void;
  /** A control at the right, for a line that is not itself pressed. */
  children?: ReactNode;
}

export function SettingLine({
  icon,
  title,
  detail,
  tone = 'plain',
  value,
  onPress,
  children,
}: SettingLineProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <Type variant="rowHead" color={tone === 'alarm' ? 'alarmInk' : 'ink'}>
          {title}
        </Type>
        {detail ? (
          <Type variant="aside" color="inkSoft">
            {detail}
          </Type>
        ) : null}
      </View>
      {value ? (
        <Type variant="asideBold" color="inkSoft">
          {value}
        </Type>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  line: {
    minHeight: 68,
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
