import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { JobCardHeader } from '../../src/components/jobs/JobCardHeader';
import { BottomSheet, FontScaleLimit, Text } from '../../src/components/ui';
import { typography } from '../../src/theme';
import { buildJob, device } from '../support';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function setFontScale(fontScale: number) {
  device.setWindow({ width: 320, height: 568, fontScale });
}

/** Returns the sizes in points at which the system draws `text`. */
function getTextSize(text: string) {
  const { allowFontScaling, style } = screen.getByText(text).props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const systemScale = allowFontScaling ? Dimensions.get('window').fontScale : 1;
  return { fontSize: fontSize * systemScale, lineHeight: lineHeight * systemScale };
}

function renderJobHeader() {
  render(<JobCardHeader job={buildJob({ company: 'Halden Capital' })} isMuted={false} />);
}

beforeEach(() => setFontScale(2));

it('shows the logo of a row on a small phone at the default text size', () => {
  setFontScale(1);

  renderJobHeader();

  expect(screen.getByText('HC', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('omits the logo of a row on a small phone at 200% text', () => {
  renderJobHeader();

  expect(screen.queryByText('HC', INCLUDE_HIDDEN)).toBeNull();
});

it('keeps the heading styles in order of size at the largest text size', () => {
  const variants = ['title', 'heading', 'subheading', 'cardTitle', 'body'] as const;
  render(
    <>
      {variants.map((variant) => (
        <Text key={variant} variant={variant}>
          {variant}
        </Text>
      ))}
    </>,
  );

  const fontSizes = variants.map((variant) => getTextSize(variant).fontSize);

  expect(fontSizes).toEqual(fontSizes.toSorted((first, second) => second - first));
});

it('limits the font size and line height in a fixed area', () => {
  render(
    <FontScaleLimit maximum={1.5}>
      <Text>Apply</Text>
    </FontScaleLimit>,
  );

  expect(getTextSize('Apply')).toEqual({ fontSize: 22.5, lineHeight: 33 });
});

it('does not limit a sheet that opens from a fixed area', () => {
  render(
    <FontScaleLimit>
      <BottomSheet isVisible title="Did you apply?" onClose={jest.fn()}>
        <Text>Only you can see it.</Text>
      </BottomSheet>
    </FontScaleLimit>,
    { wrapper: SafeAreaProvider },
  );

  expect(getTextSize('Only you can see it.').fontSize).toBe(2 * typography.body.fontSize);
});
