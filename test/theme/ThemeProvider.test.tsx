import { render, screen } from '@testing-library/react-native';
import { Appearance, useColorScheme } from 'react-native';
import { Card } from '../../src/components/ui/Card';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { darkColors, lightColors, type ThemeMode } from '../../src/theme';

function renderCard(mode: ThemeMode) {
  render(
    <ThemeProvider mode={mode}>
      <Card testID="card" />
    </ThemeProvider>,
  );
  return screen.getByTestId('card');
}

it('follows the system colour scheme in system mode', () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  expect(renderCard('system')).toHaveStyle({ backgroundColor: darkColors.surface });
});

it('overrides a dark system in light mode', () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  expect(renderCard('light')).toHaveStyle({ backgroundColor: lightColors.surface });
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the native appearance for mode %s to %s', (mode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  renderCard(mode);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
