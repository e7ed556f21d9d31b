import { View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton, themedStyles, type IconName } from '@/components/ui';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MapButton({ style, ...button }: MapButtonProps) {
  const styles = useStyles();
  return (
    <View style={[styles.plate, style]}>
      <IconButton kind="plain" {...button} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow }) => ({
  plate: {
    borderRadius: radius.button,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.rule,
    backgroundColor: colors.floating,
    boxShadow: shadow.mapButton,
  },
}));
