import { useState } from 'react';
import { Linking } from 'react-native';

import { SettingLine } from '@/components/ui';

export function LinkLine({ title, detail, url }: { title: string; detail: string; url: string }) {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <SettingLine
      icon="open-outline"
      title={title}
      detail={hasFailed ? `The link did not open. Visit ${url}` : detail}
      onPress={() => void Linking.openURL(url).catch(() => setHasFailed(true))}
    />
  );
}
