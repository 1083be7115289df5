import { fireEvent, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, buildFavourite, buildJobSummary, flushUpdates, openTab, pressButton } from '../support';
import { longPressJob } from '../support/jobCards';
import { renderJobsTab } from '../support/jobSearch';

const job = buildJobSummary({ title: 'Risk Analyst', company: 'Fernway', location: 'Leeds' });

function renderUnsavedJob() {
  return renderJobsTab({ data: { jobs: [job] } });
}

function renderSavedJob() {
  return renderJobsTab({ data: { jobs: [job], favourites: [buildFavourite(job)] } });
}

function getHeartScale() {
  const heart = within(screen.getByTestId(`job-card-${job.id}`)).getByTestId('favourite-heart');
  return getAnimatedStyle(heart).transform[0].scale;
}

it('acceptance 3: a long press shows a heart, plays a haptic and lists the job in Saved', async () => {
  const { services } = await renderUnsavedJob();

  await longPressJob(job);

  expect(screen.getByRole('button', { name: 'Remove Risk Analyst from Saved' })).toBeOnTheScreen();
  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  await openTab('Saved');
  expect(screen.getByText('Risk Analyst')).toBeOnTheScreen();
});

it('acceptance 4: a second long press removes the job from Saved, and Undo restores it', async () => {
  const { api } = await renderSavedJob();

  await longPressJob(job);
  await openTab('Saved');
  expect(screen.queryByText('Risk Analyst')).toBeNull();

  await advanceTime(4500);
  await pressButton('Undo');

  expect(screen.getByText('Risk Analyst')).toBeOnTheScreen();
  expect(api.data.favourites).toMatchObject([{ jobId: job.id }]);
});

it('saves the job with the heart button', async () => {
  const { api } = await renderUnsavedJob();

  await pressButton('Save Risk Analyst');

  expect(api.data.favourites).toMatchObject([{ jobId: job.id }]);
});

it('saves the job with the card’s accessibility action', async () => {
  const { api } = await renderUnsavedJob();
  const card = screen.getByRole('button', { name: 'Fernway · Leeds' });
  expect(card).toHaveProp('accessibilityActions', [{ name: 'toggleFavourite', label: 'Save' }]);

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'toggleFavourite' } });
  await flushUpdates();

  expect(api.data.favourites).toMatchObject([{ jobId: job.id }]);
});

it('enlarges the heart when the job is saved', async () => {
  await renderUnsavedJob();

  await longPressJob(job);
  await advanceTime(100);

  expect(getHeartScale()).toBeGreaterThan(1);
});

it('does not animate the heart of a job that was already saved', async () => {
  await renderSavedJob();

  await advanceTime(100);

  expect(getHeartScale()).toBe(1);
});
