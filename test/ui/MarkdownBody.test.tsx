import { fireEvent, render, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { MarkdownBody } from '../../src/components/ui';
import { fontFamilies } from '../../src/theme';

it('keeps the line breaks of plain text', () => {
  render(<MarkdownBody source={'Location: Leeds\nStart: September'} />);

  expect(
    screen.getByText('Location: Leeds\nStart: September', { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

it('keeps indented plain text in the body font', () => {
  render(<MarkdownBody source={'Duties\n\n    Build models'} />);

  expect(screen.getByText('Build models')).toHaveStyle({ fontFamily: fontFamilies.medium });
});

it('shows HTML and symbols as written', () => {
  render(<MarkdownBody source="<New Graduate> at a 501(c) charity" />);

  expect(screen.getByText('<New Graduate> at a 501(c) charity')).toBeOnTheScreen();
});

it('gives headings the heading role', () => {
  render(<MarkdownBody source="## About the role" />);

  expect(screen.getByRole('heading', { name: 'About the role' })).toBeOnTheScreen();
});

it('numbers an ordered list from its first number', () => {
  render(<MarkdownBody source={'3. Apply\n3. Interview'} />);

  expect(screen.getByText('4.')).toBeOnTheScreen();
});

it('opens an https link in the browser', () => {
  render(<MarkdownBody source="[Our guide](https://example.com/guide)" />);

  fireEvent.press(screen.getByRole('link', { name: 'Our guide' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/guide');
});

it.each(['tel:123', 'com.graddeck.app://unlocks', '/careers'])('shows a link to %s as plain text', (url) => {
  render(<MarkdownBody source={`[Contact us](${url})`} />);

  expect(screen.getByText('Contact us')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('shows the description of an image that is not on the web', () => {
  render(<MarkdownBody source="![Our office](content://media/1)" />);

  expect(screen.getByText('Our office')).toBeOnTheScreen();
});
