import { fireEvent, screen, within } from '@testing-library/react-native';

import type { JobSummary } from '../../src/services/api/types';
import { lightColors } from '../../src/theme';
import {
  advanceTime,
  buildApplication,
  buildJobSummary,
  device,
  getRelativeTimestamp,
  pressButton,
} from '../support';
import { renderJobsTab } from '../support/jobSearch';

async function renderJobCard(overrides: Partial<JobSummary>) {
  const job = buildJobSummary(overrides);
  const { api } = await renderJobsTab({ data: { jobs: [job] } });
  return { api, card: screen.getByTestId(`job-card-${job.id}`) };
}

it('shows the company, location, type and posted date', async () => {
  await renderJobCard({
    company: 'Fernway',
    location: 'Leeds',
    kind: 'internship',
    postedAt: getRelativeTimestamp(-16),
  });

  expect(screen.getByText('Fernway · Leeds')).toBeOnTheScreen();
  expect(screen.getByText('Internship · Posted 2 weeks ago')).toBeOnTheScreen();
});

it('shows the title exactly as written', async () => {
  await renderJobCard({ title: '<New Graduate> R&D Analyst 🇺🇸' });

  expect(screen.getByText('<New Graduate> R&D Analyst 🇺🇸')).toBeOnTheScreen();
});

it('shows badges for pay, work mode and visa sponsorship', async () => {
  const { card } = await renderJobCard({
    salary: { minimum: 80_000, maximum: 80_000, currency: 'PKR', period: 'month' },
    workMode: 'hybrid',
    visaSponsorship: true,
  });

  expect(within(card).getByText('PKR 80,000 a month')).toBeOnTheScreen();
  expect(within(card).getByText('Hybrid')).toBeOnTheScreen();
  expect(within(card).getByText('Sponsors visas')).toBeOnTheScreen();
});

it('has no visa badge when the job does not sponsor', async () => {
  const { card } = await renderJobCard({ visaSponsorship: false });

  expect(within(card).queryByText('Sponsors visas')).toBeNull();
});

it('opens the job when pressed', async () => {
  const { api } = await renderJobCard({ id: 'job-42', company: 'Fernway', location: 'Leeds' });

  await pressButton('Fernway · Leeds');

  expect(api.getRequests('GET /jobs/{id}')).toContainEqual(
    expect.objectContaining({ params: { id: 'job-42' } }),
  );
});

it('opens the job once for a double tap', async () => {
  await renderJobCard({ title: 'Risk Analyst' });
  const title = screen.getByText('Risk Analyst');

  fireEvent.press(title);
  fireEvent.press(title);
  await pressButton('Back');

  expect(screen.getByTestId('job-list')).toBeOnTheScreen();
});

it('counts down in the job’s last week', async () => {
  await renderJobCard({ closesAt: getRelativeTimestamp(3.5) });

  expect(screen.getByText('Closes in 3 days')).toBeOnTheScreen();
});

it('shows the application’s stage in place of the countdown', async () => {
  const job = buildJobSummary({ closesAt: getRelativeTimestamp(3.5) });
  await renderJobsTab({
    data: { jobs: [job], applications: [buildApplication(job, { stage: 'interviewing' })] },
  });

  expect(screen.getByText('Interviewing')).toBeOnTheScreen();
  expect(screen.queryByText('Closes in 3 days')).toBeNull();
});

it('turns grey and reads "Closed" when the deadline passes offline', async () => {
  const durationMs = 10 * 60_000;
  const { card } = await renderJobCard({ closesAt: new Date(Date.now() + durationMs).toISOString() });
  device.setOnline(false);
  expect(screen.getByText('Closes today')).toBeOnTheScreen();

  await advanceTime(durationMs);

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(card).toHaveStyle({ backgroundColor: lightColors.surfaceMuted });
});
