import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, Type } from '@/components/ui';

export function SettingGroup({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Type variant="groupHead" role="heading" aria-level={2}>
        {title}
      </Type>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ group: { gap: space.xs, paddingBottom: space.sm } }));
