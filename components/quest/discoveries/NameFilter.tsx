import { Keyboard, View } from 'react-native';

import { ActionButton, SearchBox, themedStyles } from '@/components/ui';

interface NameFilterProps {
  value: string;
  onChange: (name: string) => void;
  onFocus: () => void;
  onClose: () => void;
}

export function NameFilter({ value, onChange, onFocus, onClose }: NameFilterProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <SearchBox
          autoFocus
          label="Name or kind of place"
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          onSubmit={Keyboard.dismiss}
        />
      </View>
      <ActionButton kind="plain" size="small" label="Cancel" onPress={onClose} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  box: { flex: 1 },
}));
