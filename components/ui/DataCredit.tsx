import { joinFacts } from '@/lib/format/text';
import { creditsFor, type Credited } from '@/lib/places/credits';

import { Type } from './Type';
import { BAR_TEXT_SCALE } from './textScale';
import { themedStyles } from './theme';

/** Credits the sources of the places and routes on screen. */
export function DataCredit({ shown }: { shown: readonly Credited[] }) {
  const styles = useStyles();
  return (
    <Type variant="caption" color="inkSoft" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.credit}>
      {joinFacts(...creditsFor(shown))}
    </Type>
  );
}

const useStyles = themedStyles(({ space }) => ({
  credit: { flexShrink: 1, textAlign: 'center', paddingVertical: space.xs },
}));
