import { screen } from '@testing-library/react-native';

import { buildJobAlert, buildProblem, pressButton } from '../support';
import { renderJobsTab, typeQuery } from '../support/jobSearch';

it('is absent until there is a query or a filter', async () => {
  await renderJobsTab();

  expect(screen.queryByText('Alert me')).toBeNull();
});

it('saves the query and the filters', async () => {
  const { api } = await renderJobsTab();
  await typeQuery('analyst');
  await pressButton('Sponsors visas');

  await pressButton('Alert me');

  expect(api.data.jobAlerts.map(({ search }) => search)).toEqual([{ q: 'analyst', visaSponsorship: true }]);
});

it('reads "Alert on" without waiting for the list to reload', async () => {
  const { api } = await renderJobsTab();
  await typeQuery('analyst');
  api.delayResponses('GET /job-alerts');

  await pressButton('Alert me');

  expect(await screen.findByText('Alert on')).toBeOnTheScreen();
});

it('recognises a saved search whatever its case, accents and spaces', async () => {
  await renderJobsTab({ data: { jobAlerts: [buildJobAlert({ search: { q: 'analyst zurich' } })] } });

  await typeQuery('Analyst  Zürich');

  expect(await screen.findByText('Alert on')).toBeOnTheScreen();
});

it('treats the same query with another filter as a new search', async () => {
  await renderJobsTab({ data: { jobAlerts: [buildJobAlert({ search: { q: 'analyst' } })] } });
  await typeQuery('analyst');
  await screen.findByText('Alert on');

  await pressButton('Sponsors visas');

  expect(screen.getByText('Alert me')).toBeOnTheScreen();
});

it('deletes the alert when it is pressed again', async () => {
  const { api } = await renderJobsTab({ data: { jobAlerts: [buildJobAlert({ search: { q: 'analyst' } })] } });
  await typeQuery('analyst');

  await pressButton('Alert on');

  expect(api.data.jobAlerts).toEqual([]);
});

it('offers to manage the alerts at the limit of 10', async () => {
  await renderJobsTab({
    handlers: { 'POST /job-alerts': () => buildProblem(409, 'job_alert_limit_reached') },
  });
  await typeQuery('analyst');

  await pressButton('Alert me');
  expect(await screen.findByText('You have 10 alerts. Delete one to add another.')).toBeOnTheScreen();
  await pressButton('Manage');

  expect(await screen.findByRole('heading', { name: 'Job alerts' })).toBeOnTheScreen();
});

it('reports a failure and stays off', async () => {
  await renderJobsTab({ handlers: { 'POST /job-alerts': () => buildProblem(500) } });
  await typeQuery('analyst');

  await pressButton('Alert me');

  expect(await screen.findByText(/We couldn’t save the alert/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alert me' })).toBeEnabled();
});
