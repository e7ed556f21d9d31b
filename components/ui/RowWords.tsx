import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { useIsCramped } from './textScale';
import { Type } from './Type';

interface RowWordsProps {
  title: string;
  titleColor?: ColorName;
  /** A bold line under the title. */
  figure?: string;
  detail?: string;
}

/** The words of a list row, filling the room between its tile and its control. */
export function RowWords({ title, titleColor, figure, detail }: RowWordsProps) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.words}>
      <Type variant="rowHead" color={titleColor} numberOfLines={isCramped ? 4 : 2}>
        {title}
      </Type>
      {figure ? (
        <Type variant="asideBold" color="inkSoft">
          {figure}
        </Type>
      ) : null}
      {detail ? (
        <Type variant="aside" color="inkSoft">
          {detail}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minWidth: 96 } });
