import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { JobCardHeader } from '../../src/components/jobs/JobCardHeader';
import { BottomSheet, FontScaleLimit, Text } from '../../src/components/ui';
import { typography } from '../../src/theme';
import { buildJob } from '../support';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getMaxFontScale(text: string) {
  return screen.getByText(text).props.maxFontSizeMultiplier;
}

function renderJobHeader(fontScale: number) {
  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } }));
  render(<JobCardHeader job={buildJob({ company: 'Halden Capital' })} isMuted={false} />);
}

it('shows the logo of a row on a small phone at the default text size', () => {
  renderJobHeader(1);

  expect(screen.getByText('HC', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('omits the logo of a row on a small phone at 200% text', () => {
  renderJobHeader(2);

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

  const fontSizes = variants.map((variant) => typography[variant].fontSize * getMaxFontScale(variant));

  expect(fontSizes).toEqual(fontSizes.toSorted((first, second) => second - first));
});

it('limits the scale of text in a fixed area', () => {
  render(
    <FontScaleLimit maximum={1.2}>
      <Text>Apply</Text>
    </FontScaleLimit>,
  );

  expect(getMaxFontScale('Apply')).toBe(1.2);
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

  expect(getMaxFontScale('Only you can see it.')).toBe(2);
});
