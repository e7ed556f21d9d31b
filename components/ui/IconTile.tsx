import { View } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { themedStyles, useTokens } from './theme';

export type Tone = 'clay' | 'caution' | 'alarm' | 'plain';

const TONES: Record<Tone, { wash: ColorName; ink: ColorName }> = {
  clay: { wash: 'clayWash', ink: 'clayInk' },
  caution: { wash: 'cautionWash', ink: 'cautionInk' },
  alarm: { wash: 'alarmWash', ink: 'alarmInk' },
  plain: { wash: 'inset', ink: 'inkSoft' },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'clay', size = 38, round = false }: IconTileProps) {
  const styles = useStyles();
  const { colors } = useTokens();
  const { wash, ink } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: colors[wash] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={ink} />
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  round: { borderRadius: radius.pill },
}));
