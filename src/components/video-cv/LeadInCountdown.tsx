import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { LEAD_IN_SEC } from '../../hooks/useVideoRecorder';
import { radii } from '../../theme';
import { Text } from '../ui';

export function LeadInCountdown({ elapsedSec }: { elapsedSec: number }): ReactElement {
  const styles = useStyles();
  const remainingSec = Math.max(1, Math.ceil(LEAD_IN_SEC - elapsedSec));
  useAnnouncement(String(remainingSec));

  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Text testID="lead-in" variant="title" color="onMedia" maxFontScale={1} style={styles.digit}>
          {remainingSec}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 136,
    height: 136,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
  digit: { fontSize: 76, lineHeight: 96 },
}));
