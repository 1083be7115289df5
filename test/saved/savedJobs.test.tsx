import { fireEvent, screen, within } from '@testing-library/react-native';

import { JobCardHeader } from '../../src/components/jobs/JobCardHeader';
import type { JobSummary } from '../../src/services/api/types';
import { lightColors } from '../../src/theme';
import {
  advanceTime,
  buildApplication,
  buildFavourite,
  buildJobSummary,
  buildSavedInsight,
  device,
  flushUpdates,
  getRelativeTimestamp,
  openTab,
  pressButton,
  renderApp,
} from '../support';
import { dragAndRelease } from '../support/cardStack';
import { resetDevice } from '../support/device';
import { longPressJob } from '../support/jobCards';

jest.mock('../../src/components/jobs/JobCardHeader', () => ({
  JobCardHeader: jest.fn(jest.requireActual('../../src/components/jobs/JobCardHeader').JobCardHeader),
}));

/** The first job was saved now, and each of the others three days before the previous one. */
async function renderSavedJobs(overridesList: Partial<JobSummary>[]) {
  const favourites = overridesList.map((overrides, index) =>
    buildFavourite(buildJobSummary(overrides), { createdAt: getRelativeTimestamp(-3 * index) }),
  );
  const app = await renderApp({ data: { favourites } });
  await openTab('Saved');
  return app;
}

function getListedJobIds() {
  return screen.queryAllByTestId(/^job-card-/).map(({ props }) => props.testID.replace('job-card-', ''));
}

async function dragRow(jobId: string, translationX: number) {
  await dragAndRelease(`saved-job-drag-${jobId}`, { translationX });
  await advanceTime(400);
}

test('acceptance 6: a job saved offline appears on a second device after reconnecting', async () => {
  const job = buildJobSummary();
  const { api } = await renderApp({ data: { jobs: [job] } });
  await openTab('Jobs');
  device.setOnline(false);
  await longPressJob(job);
  expect(api.data.favourites).toEqual([]);

  device.setOnline(true);
  await flushUpdates();
  screen.unmount();
  await advanceTime(1000);
  await resetDevice();
  await renderApp({ data: api.data });
  await openTab('Saved');

  expect(getListedJobIds()).toEqual([job.id]);
});

test('acceptance 12: a saved job past its deadline is greyed as Closed, with Apply disabled', async () => {
  await renderSavedJobs([{ id: 'a', closesAt: new Date(Date.now() + 60_000).toISOString() }]);
  expect(screen.queryByText('Closed')).toBeNull();

  await advanceTime(60_000);

  const card = screen.getByTestId('job-card-a');
  expect(card).toHaveStyle({ backgroundColor: lightColors.surfaceMuted });
  fireEvent.press(within(card).getByText('Closed'));
  expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a newly saved job is listed first', async () => {
  const job = buildJobSummary();
  const { api } = await renderSavedJobs([{ id: 'a' }, { id: 'b' }]);
  api.data.jobs = [job];
  await openTab('Jobs');

  await longPressJob(job);
  await openTab('Saved');

  expect(getListedJobIds()).toEqual([job.id, 'a', 'b']);
});

test('a row says when its job was saved', async () => {
  await renderSavedJobs([{ id: 'a' }, { id: 'b' }]);

  expect(screen.getByTestId('job-card-b')).toHaveTextContent(/Saved 3 days ago/);
});

test('without favourites, the empty state opens Jobs', async () => {
  await renderSavedJobs([]);
  expect(screen.getByText('Long-press a job to save it')).toBeOnTheScreen();

  await pressButton('Browse jobs');

  expect(screen.getByTestId('tab-Jobs')).toBeSelected();
});

test('a swipe removes the row and the favourite', async () => {
  const { api } = await renderSavedJobs([{ id: 'a' }, { id: 'b' }]);

  await dragRow('a', -200);

  expect(getListedJobIds()).toEqual(['b']);
  expect(api.data.favourites).toMatchObject([{ jobId: 'b' }]);
});

test('a short drag keeps the row', async () => {
  await renderSavedJobs([{ id: 'a' }]);

  await dragRow('a', -40);

  expect(getListedJobIds()).toEqual(['a']);
});

test('Undo within 5 seconds restores the row’s position', async () => {
  await renderSavedJobs([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  await dragRow('b', -200);
  await advanceTime(4000);

  await pressButton('Undo');

  expect(getListedJobIds()).toEqual(['a', 'b', 'c']);
});

test('Closing soon lists open jobs in their last week, earliest deadline first', async () => {
  await renderSavedJobs([
    ...[6, 30, -1, 2].map((dayCount) => ({
      id: `day-${dayCount}`,
      closesAt: getRelativeTimestamp(dayCount),
    })),
    { closesAt: null },
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'Closing soon · 2' }));

  expect(getListedJobIds()).toEqual(['day-2', 'day-6']);
});

test('an empty Closing soon list offers all saved jobs', async () => {
  await renderSavedJobs([{ id: 'a' }]);
  fireEvent.press(screen.getByRole('radio', { name: 'Closing soon · 0' }));

  await pressButton('Show all saved jobs');

  expect(getListedJobIds()).toEqual(['a']);
});

test('Saved is readable after an offline relaunch', async () => {
  const { relaunchApp } = await renderSavedJobs([{ id: 'a' }]);
  device.setOnline(false);

  await relaunchApp();
  await openTab('Saved');

  expect(getListedJobIds()).toEqual(['a']);
});

test('with 500 favourites, a removal renders only the row that enters the mounted range', async () => {
  await renderSavedJobs(Array.from({ length: 500 }, (_, index) => ({ id: String(index) })));
  const mountedCount = getListedJobIds().length;
  jest.mocked(JobCardHeader).mockClear();

  fireEvent.press(within(screen.getByTestId('job-card-0')).getByRole('button', { name: /^Remove/ }));
  await flushUpdates();

  expect(jest.mocked(JobCardHeader).mock.calls.map(([{ job }]) => job.id)).toEqual([String(mountedCount)]);
});

test.each([
  ['Applications', 'Tax Associate'],
  ['Insights', 'How I cut my CV to one page'],
])('the %s segment shows its list', async (segmentName, expectedTitle) => {
  await renderApp({
    data: {
      applications: [buildApplication(buildJobSummary({ title: 'Tax Associate' }))],
      savedInsights: [buildSavedInsight()],
    },
  });
  await openTab('Saved');

  fireEvent.press(within(screen.getByLabelText('Saved lists')).getByText(segmentName));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
