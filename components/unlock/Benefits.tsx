import { View } from 'react-native';

import { IconTile, themedStyles, Type, type IconName } from '@/components/ui';

const FULL_VERSION_FEATURES: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'trail-sign-outline',
    title: 'Unlimited Quests and Explore',
    detail: 'Every drive, wherever you are.',
  },
  {
    icon: 'bookmark-outline',
    title: 'Saved Quests and Quest History',
    detail: 'Your plans and finished trips.',
  },
  {
    icon: 'footsteps-outline',
    title: 'Hike recording and history',
    detail: 'Route, distance, time and climb.',
  },
  { icon: 'share-outline', title: 'Hike Card sharing', detail: 'Your hike as a picture to send.' },
];

export function Benefits() {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {FULL_VERSION_FEATURES.map(({ icon, title, detail }) => (
        <View key={title} style={styles.benefit}>
          <IconTile icon={icon} size={32} />
          <View style={styles.words}>
            <Type variant="rowHead">{title}</Type>
            <Type variant="aside" color="inkSoft">
              {detail}
            </Type>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { gap: space.md, paddingVertical: space.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
