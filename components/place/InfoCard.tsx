import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, themedStyles, Type, type IconName } from '@/components/ui';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
  isCaution?: boolean;
  children?: ReactNode;
}

export function InfoCard({ icon, title, message, isCaution = false, children }: InfoCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isCaution && styles.caution]}>
      <Icon name={icon} color={isCaution ? 'cautionInk' : 'clayInk'} />
      <View style={styles.words}>
        <Type variant="asideBold" color={isCaution ? 'cautionInk' : 'ink'}>
          {title}
        </Type>
        <Type variant="aside" color={isCaution ? 'cautionInk' : 'inkSoft'}>
          {message}
        </Type>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  caution: { borderColor: colors.cautionRule, backgroundColor: colors.cautionWash },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xxs },
}));
