import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { ListLine } from './ListLine';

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

export function SettingLine({ icon, tone = 'plain', children, ...line }: SettingLineProps) {
  return (
    <ListLine
      tile={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'alarm' ? 'alarmInk' : 'ink'}
      {...line}
    >
      {children}
      {line.onPress && <Icon name="chevron-forward" size={18} />}
    </ListLine>
  );
}
