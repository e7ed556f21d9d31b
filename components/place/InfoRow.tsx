import { ActivityIndicator, View } from 'react-native';

import { ActionButton, Icon, themedStyles, Type, useTokens, type IconName } from '@/components/ui';

interface InfoRowProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'plain' | 'caution';
  busy?: boolean;
  action?: { label: string; onPress: () => void };
}

export function InfoRow({ icon, title, message, tone = 'plain', busy = false, action }: InfoRowProps) {
  const styles = useStyles();
  const { colors } = useTokens();
  const caution = tone === 'caution' ? 'cautionInk' : undefined;
  return (
    <View style={[styles.row, caution && styles.caution]}>
      {busy ? (
        <ActivityIndicator size="small" color={colors.clayInk} aria-hidden />
      ) : (
        <Icon name={icon} color={caution ?? 'clayInk'} />
      )}
      <View style={styles.words} aria-live="polite">
        <Type variant="asideBold" color={caution ?? 'ink'}>
          {title}
        </Type>
        <Type variant="aside" color={caution ?? 'inkSoft'}>
          {message}
        </Type>
        {action && <ActionButton kind="plain" size="small" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  caution: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cautionRule,
    backgroundColor: colors.cautionWash,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  action: { marginLeft: -space.md, marginBottom: -space.md },
}));
