import { screen } from '@testing-library/react-native';

import {
  buildJobAlert,
  buildJobSummary,
  buildProblem,
  openTab,
  pressButton,
  renderApp,
  type RenderAppOptions,
} from '../support';

const riskAlert = buildJobAlert({ search: { q: 'risk', kind: 'internship' }, newJobCount: 3 });

async function openJobAlerts(options: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton(/Job alerts/);
  return app;
}

it.each([
  [0, 'No new jobs'],
  [1, '1 new job'],
  [3, '3 new jobs'],
  [100, '100+ new jobs'],
])('shows a count of %d as "%s"', async (newJobCount, expectedText) => {
  await openJobAlerts({ data: { jobAlerts: [buildJobAlert({ newJobCount })] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names an alert without a query after its filters', async () => {
  const search = {
    topic: 'finance',
    kind: 'internship',
    location: 'Leeds, England',
    workMode: 'hybrid',
  } as const;
  await openJobAlerts({ data: { jobAlerts: [buildJobAlert({ search })] } });

  expect(await screen.findByText('Finance internships')).toBeOnTheScreen();
  expect(screen.getByText('Leeds · Hybrid')).toBeOnTheScreen();
});

it('opens the jobs that match an alert', async () => {
  const jobs = [buildJobSummary({ title: 'Risk Intern' })];
  const { api } = await openJobAlerts({ data: { jobs, jobAlerts: [riskAlert] } });

  await pressButton('“risk”');

  expect(await screen.findByText('Risk Intern')).toBeOnTheScreen();
  expect(api.getRequests('GET /jobs').at(-1)?.query).toEqual(riskAlert.search);
});

it('shows no new jobs after the alert has been opened', async () => {
  await openJobAlerts({ data: { jobAlerts: [riskAlert] } });

  await pressButton('“risk”');
  await screen.findByTestId('job-alert-result-list');
  await pressButton('Back');

  expect(await screen.findByText('No new jobs')).toBeOnTheScreen();
});

it('keeps the count when the alert’s jobs fail to load', async () => {
  const { api } = await openJobAlerts({
    data: { jobAlerts: [riskAlert] },
    handlers: { 'GET /jobs': () => buildProblem(500) },
  });

  await pressButton('“risk”');
  await screen.findByText('We couldn’t load jobs');

  expect(api.data.jobAlerts).toMatchObject([{ newJobCount: 3 }]);
});

it('shows the empty state after the last alert is deleted', async () => {
  const { api } = await openJobAlerts({ data: { jobAlerts: [riskAlert] } });

  await pressButton('Delete alert for “risk”, Internship');

  expect(await screen.findByText('Hear about new jobs first')).toBeOnTheScreen();
  expect(api.data.jobAlerts).toEqual([]);
});

it('restores a deleted alert with Undo', async () => {
  await openJobAlerts({ data: { jobAlerts: [riskAlert] } });
  await pressButton('Delete alert for “risk”, Internship');

  await pressButton('Undo');

  expect(await screen.findByText('“risk”')).toBeOnTheScreen();
});

it('keeps the alert and reports a failed deletion', async () => {
  await openJobAlerts({
    data: { jobAlerts: [riskAlert] },
    handlers: { 'DELETE /job-alerts/{id}': () => buildProblem(500) },
  });

  await pressButton('Delete alert for “risk”, Internship');

  expect(await screen.findByText(/We couldn’t delete the alert/)).toBeOnTheScreen();
  expect(screen.getByText('“risk”')).toBeOnTheScreen();
});

it('opens the Jobs tab from the empty state', async () => {
  await openJobAlerts({});

  await pressButton('Search jobs');

  expect(await screen.findByTestId('job-list')).toBeOnTheScreen();
});
