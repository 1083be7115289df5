import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button, ContentScrollView, Screen } from '../../src/components/ui';
import { scrollContentStyle } from '../../src/theme';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

it.each([
  { name: 'the end of scrolling content clears the home bar', actions: undefined, expectedInset: 34 },
  {
    name: 'an action bar takes the bottom inset instead',
    actions: <Button label="Save" />,
    expectedInset: 0,
  },
])('$name', ({ actions, expectedInset }) => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen actions={actions}>
        <ContentScrollView testID="content" />
      </Screen>
    </SafeAreaInsetsContext>,
  );

  const { paddingBottom } = StyleSheet.flatten(screen.getByTestId('content').props.contentContainerStyle);
  expect(paddingBottom).toBe(scrollContentStyle.paddingBottom + expectedInset);
});
