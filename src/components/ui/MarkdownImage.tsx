import { useState, type ReactElement } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii } from '../../theme';
import { isWebUrl } from '../../utils/isWebUrl';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

/** A full-width image at its own aspect ratio. `description` replaces it if it fails to load. */
export function MarkdownImage({ url, description }: { url: string; description: string }): ReactElement {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(16 / 9);

  return (
    <RemoteImage
      url={isWebUrl(url) ? url : null}
      accessible={description !== ''}
      accessibilityLabel={description}
      style={[styles.image, { aspectRatio }]}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      fallback={
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { width: '100%', borderRadius: radii.card, backgroundColor: colors.surfaceSubtle },
}));
