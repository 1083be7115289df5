import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { gradients } from '../../theme';
import { ArtTile } from './ArtTile';
import type { CoverDesign } from './coverDesign';
import { GradientBackdrop } from './GradientBackdrop';

const FOCUS_Y = 0.54;
const WIDE_ASPECT_RATIO = 1.3;
/** A flatter cover has no room for tiles beside its badges. */
const MAX_TILE_ASPECT_RATIO = 3.25;

interface TopicArtProps {
  design: CoverDesign;
  topInset?: number;
}

/** Fills its parent with `design`, scaled to the measured size. */
export function TopicArt({ design, topInset = 0 }: TopicArtProps): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const { gradient, icons, rotationDegrees, highlightOffset, translucentOffset } = design;

  const isWide = width >= height * WIDE_ASPECT_RATIO;
  const focusX = isWide ? design.focusX : 0.5;
  const artHeight = height - topInset;
  const tileSize = Math.min(artHeight * 0.46, width * (isWide ? 0.3 : 0.38), 128);
  const centerX = width * focusX;
  const centerY = topInset + artHeight * FOCUS_Y;

  return (
    <View
      aria-hidden
      testID="topic-art"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <GradientBackdrop
        gradient={gradient}
        focusX={focusX}
        focusY={height > 0 ? centerY / height : FOCUS_Y}
      />
      {width < artHeight * MAX_TILE_ASPECT_RATIO && (
        <>
          <ArtTile
            icon={icons[2]}
            size={tileSize * 0.5}
            centerX={centerX + tileSize * translucentOffset.x}
            centerY={centerY + tileSize * translucentOffset.y}
            rotationDegrees={-1.4 * rotationDegrees}
            iconColor={colors.onMedia}
            backgroundColor={colors.onMediaTint}
            hasShadow={false}
          />
          <ArtTile
            icon={icons[0]}
            size={tileSize}
            centerX={centerX}
            centerY={centerY}
            rotationDegrees={rotationDegrees}
            iconColor={gradients[gradient][0]}
            backgroundColor={colors.onMedia}
          />
          <ArtTile
            icon={icons[1]}
            size={tileSize * 0.42}
            centerX={centerX + tileSize * highlightOffset.x}
            centerY={centerY + tileSize * highlightOffset.y}
            rotationDegrees={1.8 * rotationDegrees}
            iconColor={colors.onHighlight}
            backgroundColor={colors.highlight}
          />
        </>
      )}
    </View>
  );
}
