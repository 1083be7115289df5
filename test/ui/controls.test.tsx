import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  Button,
  Chip,
  ProgressRing,
  SearchField,
  SegmentedControl,
  Spinner,
  SwitchRow,
  TextField,
} from '../../src/components/ui';

it('ignores a press on a submitting Button', async () => {
  const onPress = jest.fn();
  render(<Button label="Finish" isSubmitting onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Finish', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('names a removable Chip after its effect', () => {
  render(<Chip label="London" accessory="remove" />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Remove London');
});

it('reports the pressed segment of a SegmentedControl', async () => {
  const onChange = jest.fn();
  const segments = [
    { value: 'deck', label: 'Deck' },
    { value: 'feed', label: 'Feed' },
  ];
  render(<SegmentedControl label="View" segments={segments} value="deck" onChange={onChange} />);

  await userEvent.press(screen.getByRole('tab', { selected: false }));

  expect(onChange).toHaveBeenCalledWith('feed');
});

it('toggles a SwitchRow when its description is pressed', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow label="Alerts" description="Every morning" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByText('Every morning'));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

it('empties a SearchField with its clear button', async () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search jobs" value="analyst" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('shows the error of a TextField in place of its hint', () => {
  render(<TextField label="Note" value="" hint="Only you see this" errorMessage="Enter a note" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a note');
  expect(screen.queryByText('Only you see this')).toBeNull();
});

it('counts the characters of a TextField against its limit', () => {
  render(<TextField label="Note" value="Hello" characterLimit={2000} />);

  expect(screen.getByText('5/2000')).toBeOnTheScreen();
});

it('exposes the value of a ProgressRing to screen readers', () => {
  render(<ProgressRing label="Cards seen" value={3} maximum={20} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 3, max: 20 });
});

it('presents a labelled Spinner to screen readers as a progress indicator', () => {
  render(<Spinner label="Loading more" />);

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Loading more');
});

it("gives a SegmentedControl the platform's role for a group of tabs", () => {
  const segments = [{ value: 'deck', label: 'Deck' }];

  render(<SegmentedControl label="View" segments={segments} value="deck" onChange={jest.fn()} />);

  expect(screen.getByLabelText('View').props).toMatchObject(
    Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' },
  );
});
