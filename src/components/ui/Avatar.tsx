import type { ReactElement } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii } from '../../theme';
import { Monogram } from './Monogram';

export function Avatar({ name, size = 64 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();

  return <Monogram name={name} size={size} color="onAccent" style={styles.avatar} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { borderRadius: radii.full, backgroundColor: colors.accent },
}));
