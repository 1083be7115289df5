import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildDeck,
  buildDeckCard,
  buildJob,
  buildJobItem,
  buildJobSummary,
  buildProblem,
  device,
  openTab,
  pressButton,
  pressText,
  renderApp,
} from '../support';
import { renderJobDetail } from '../support/jobDetail';

const listedJob = buildJobSummary({ title: 'Risk Analyst' });
const { description } = buildJob();

async function renderJobList() {
  const app = await renderApp({ data: { jobs: [listedJob] } });
  await openTab('Jobs');
  return app;
}

test('the list’s summary appears before the response', async () => {
  const { api } = await renderJobList();
  api.delayResponses('GET /jobs/{id}');

  await pressText(listedJob.title);

  expect(screen.getByRole('heading', { name: listedJob.title })).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading the description')).toBeOnTheScreen();
});

test('Retry loads the description after a server error', async () => {
  const { api } = await renderJobList();
  api.setHandler('GET /jobs/{id}', () => buildProblem(500));
  await pressText(listedJob.title);
  api.resetHandler('GET /jobs/{id}');

  await pressButton('Retry');

  expect(await screen.findByText(description)).toBeOnTheScreen();
});

test('a description that is missing offline loads on reconnection', async () => {
  await renderJobList();
  device.setOnline(false);
  await pressText(listedJob.title);
  expect(screen.getByText('The description will appear when you’re back online.')).toBeOnTheScreen();

  device.setOnline(true);

  expect(await screen.findByText(description)).toBeOnTheScreen();
});

test('the job on an unopened deck card is readable offline', async () => {
  const card = buildDeckCard(buildJobItem({ title: 'Risk Analyst', description: 'Model credit risk.' }));
  await renderApp({ data: { deck: buildDeck([card]) } });
  device.setOnline(false);

  await pressText('Risk Analyst');

  expect(await screen.findByText('Model credit risk.')).toBeOnTheScreen();
});

test('an opened job is readable after an offline restart', async () => {
  const { job, relaunchApp } = await renderJobDetail();
  device.setOnline(false);

  await relaunchApp({ path: `jobs/${job.id}` });

  expect(await screen.findByText(job.description)).toBeOnTheScreen();
});

test.each([
  ['Pay', 'Not stated', { salary: null }],
  ['Deadline', 'No deadline given', { deadline: null }],
  ['Deadline', '13 Jan 2099', { deadline: '2099-01-13' }],
  ['Visa', 'Not stated', { visaSponsorship: null }],
  ['Visa', 'Not sponsored', { visaSponsorship: false }],
  ['Location', 'Not stated', { location: '', workMode: null }],
  ['Location', 'London · Paris · Hybrid', { location: 'London; Paris', workMode: 'hybrid' }],
  ['Location', 'Remote, UK', { location: 'Remote, UK', workMode: 'remote' }],
] as const)('%s reads "%s" for %j', async (label, expectedValue, overrides) => {
  await renderJobDetail(overrides);

  expect(screen.getByTestId(`fact-${label}`)).toHaveTextContent(new RegExp(`${label}${expectedValue}$`));
});

test('acceptance 12: a closed job is labelled Closed, with Apply disabled', async () => {
  await renderJobDetail({ status: 'closed' });

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('Save adds the job to the favourites', async () => {
  const { api, job } = await renderJobDetail();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  expect(api.data.favourites).toMatchObject([{ jobId: job.id }]);
});

test('Share passes the title, company and link to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { job } = await renderJobDetail({ title: 'Analyst', company: 'Fernway' });

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({ message: `Analyst at Fernway\n${job.applyUrl}` });
});

test('a similar job opens its own detail', async () => {
  const { api } = await renderJobDetail(
    {},
    { handlers: { 'GET /jobs/{id}/similar': () => ({ items: [listedJob] }) } },
  );
  api.data.jobs.push(listedJob);

  await pressText(listedJob.title);

  expect(screen.getByRole('heading', { name: listedJob.title })).toBeOnTheScreen();
});

test('a link to an unknown job says so', async () => {
  await renderApp({ path: 'jobs/unknown' });

  expect(await screen.findByText('We can’t find this job')).toBeOnTheScreen();
});
