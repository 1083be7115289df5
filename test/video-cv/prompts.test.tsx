import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { estimateSpeakingTimeSec } from '../../src/utils/videoPrompts';
import { flushUpdates, openTab, pressButton } from '../support';
import { advanceSeconds, openRecorder, startRecording } from './support';

async function selectMode(name: string) {
  await pressButton('Prompts and script');
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates();
}

async function enterScript(script: string) {
  await selectMode('My script');
  fireEvent.changeText(screen.getByLabelText('Your script'), script);
  await flushUpdates();
}

it.each([
  [14, 'Say who you are and what you study'],
  [15, 'Share one thing you are proud of'],
  [40, 'Finish with the role you want, and why'],
])('after %i seconds, prompts "%s"', async (elapsedSec, prompt) => {
  await openRecorder();
  await startRecording();

  await advanceSeconds(elapsedSec);

  expect(screen.getByText(prompt)).toBeOnTheScreen();
});

it('shows no prompt when prompts are off', async () => {
  await openRecorder();

  await selectMode('Off');
  await pressButton('Done');

  expect(screen.queryByText('Prompt 1 of 3')).toBeNull();
});

it('shows the user’s script again after a restart', async () => {
  const { relaunchApp } = await openRecorder();
  await enterScript('Hi, I’m Amara.');

  await relaunchApp();
  await openTab('Profile');
  await pressButton('Record video CV');

  expect(screen.getByTestId('teleprompter')).toHaveTextContent('Hi, I’m Amara.');
});

it('scrolls to the end of the script in its speaking time', async () => {
  await openRecorder();
  await enterScript('word '.repeat(50));
  await pressButton('Done');
  fireEvent(screen.getByTestId('teleprompter'), 'contentSizeChange', 300, 500);
  const { maxHeight } = screen.getByTestId('teleprompter').props.style;

  await startRecording();
  await advanceSeconds(20);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500 - maxHeight });
});

it('warns about a script that takes more than a minute', async () => {
  await openRecorder();

  await enterScript('word '.repeat(200));

  expect(screen.getByText('About 80 seconds to say. Shorten it to fit one minute.')).toBeOnTheScreen();
});

it.each([
  [' \n ', 0],
  ['Hi,  I’m Zoë\nfrom Leeds.', 2],
  ['你好，我是伦敦大学学院的学生。', 4],
])('estimates the speaking time of %j as %i seconds', (script, expectedSec) => {
  expect(estimateSpeakingTimeSec(script)).toBe(expectedSec);
});
