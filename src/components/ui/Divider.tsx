import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';

export function Divider({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
