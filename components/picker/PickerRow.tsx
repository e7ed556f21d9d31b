import { ActivityIndicator } from 'react-native';

import { IconTile, ListLine, useTokens, type IconName } from '@/components/ui';

interface PickerRowProps {
  icon: IconName;
  name: string;
  detail?: string;
  distance?: string;
  isAccented?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function PickerRow({ icon, name, distance, isAccented, busy = false, ...line }: PickerRowProps) {
  const { colors } = useTokens();
  const tile = <IconTile icon={icon} size={36} tone={isAccented ? 'clay' : 'plain'} />;
  return (
    <ListLine tile={tile} title={name} value={distance} aria-busy={busy} disabled={busy} {...line}>
      {busy && <ActivityIndicator color={colors.clayInk} aria-hidden />}
    </ListLine>
  );
}
