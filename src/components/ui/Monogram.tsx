import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fontFamilies, type ColorName } from '../../theme';
import { getInitials } from '../../utils/getInitials';
import { Text } from './Text';

interface MonogramProps {
  name: string;
  size: number;
  color: ColorName;
  style: StyleProp<ViewStyle>;
}

/** Decorative initials, shared by Avatar and CompanyLogo. */
export function Monogram({ name, size, color, style }: MonogramProps): ReactElement {
  return (
    <View aria-hidden style={[styles.monogram, { width: size, height: size }, style]}>
      <Text
        color={color}
        maxFontScale={1}
        style={[styles.initials, { fontSize: size * 0.36, lineHeight: size * 0.5 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.extraBold },
});
