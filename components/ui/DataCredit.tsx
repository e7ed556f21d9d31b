import { Type } from './Type';
import { BAR_TEXT_SCALE } from './textScale';
import { themedStyles } from './theme';
import { useIsSample } from './useIsSample';

export function DataCredit() {
  const styles = useStyles();
  const isSample = useIsSample();
  return (
    <Type variant="caption" color="inkSoft" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.credit}>
      {isSample ? 'Sample data' : '© OpenStreetMap contributors'}
    </Type>
  );
}

const useStyles = themedStyles(({ space }) => ({
  credit: { textAlign: 'center', paddingVertical: space.xs },
}));
