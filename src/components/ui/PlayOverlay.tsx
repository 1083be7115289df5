import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii } from '../../theme';
import { Icon } from './Icon';

interface PlayOverlayProps {
  size?: number;
  position?: 'center' | 'bottomLeft' | 'bottomRight';
}

/** A decorative play button over a thumbnail. The enclosing control handles the press. */
export function PlayOverlay({ size = 52, position = 'bottomLeft' }: PlayOverlayProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, styles[position], { padding: size * 0.28 }]}>
      {/* The left padding centres the triangle optically. */}
      <View style={[styles.button, { width: size, height: size, paddingLeft: size * 0.06 }]}>
        <Icon name="play" size={Math.round(size * 0.44)} color="onHighlight" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  bottomLeft: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  bottomRight: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.raised,
  },
}));
