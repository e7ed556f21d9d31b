import { View } from 'react-native';

import { Icon, themedStyles, Type, type IconName } from '@/components/ui';

interface SourceCardProps {
  icon: IconName;
  title: string;
  status: string;
  gives: string;
}

export function SourceCard({ icon, title, status, gives }: SourceCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <Icon name={icon} size={20} color="clayInk" />
        <Type variant="asideBold" role="heading" style={styles.title}>
          {title}
        </Type>
        <Type variant="kicker" color="inkSoft">
          {status}
        </Type>
      </View>
      <Type variant="aside" color="inkSoft">
        {gives}
      </Type>
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, surface }) => ({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    ...surface.card,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
