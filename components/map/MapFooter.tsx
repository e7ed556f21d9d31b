import { View } from 'react-native';

import { themedStyles, Type, useUnits } from '@/components/ui';
import { metresPerPoint } from '@/lib/tiles/mercator';

import { visibleCentre, type CameraView, type Frame } from './camera';
import { scaleFor } from './scale';

interface MapFooterProps {
  view: CameraView;
  frame: Frame;
  /** Google's, while its tiles show. */
  copyright: string | undefined;
}

/** The scale bar and Google's credit, along the bottom of the visible map. */
export function MapFooter({ view, frame, copyright }: MapFooterProps) {
  const styles = useStyles();
  const { label, width } = scaleFor(metresPerPoint(visibleCentre(view, frame).lat, view.zoom), useUnits());
  // Under the tallest tray it would lie behind the buttons.
  const hasRoom = frame.height - frame.bottomInset - frame.topInset > 40;
  return (
    <View style={[styles.footer, { bottom: frame.bottomInset, left: frame.leftInset }]}>
      {hasRoom && (
        <View aria-hidden testID="scale-bar" style={[styles.plate, styles.scale]}>
          <View style={[styles.bar, { width }]} />
          <Type variant="tag" color="inkSoft" allowFontScaling={false} style={styles.distance}>
            {label}
          </Type>
        </View>
      )}
      {copyright !== undefined && (
        <View style={styles.credit}>
          <Type variant="asideBold" style={styles.plate}>
            Google Maps
          </Type>
          <Type variant="caption" color="inkSoft" style={[styles.plate, styles.copyright]}>
            {copyright}
          </Type>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  footer: {
    position: 'absolute',
    right: 0,
    marginHorizontal: space.md,
    marginBottom: 6,
    gap: space.xs,
    pointerEvents: 'none',
  },
  plate: {
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.floating,
  },
  scale: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    backgroundColor: `${colors.card}E6`,
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.inkSoft },
  distance: { fontWeight: '500', letterSpacing: 0 },
  credit: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: space.md },
  copyright: { flexShrink: 1 },
}));
