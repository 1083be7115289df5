import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../support';
import { renderJobDetail } from '../support/jobDetail';

const PROMPT_DELAY_MS = 500;

async function returnFromApply() {
  await pressButton('Apply');
  await pressButton('Close');
  await advanceTime(PROMPT_DELAY_MS);
}

async function applyInBrowser() {
  await pressButton('Apply');
  fireEvent(screen.getByTestId('web-view'), 'touchStart');
  await pressButton('Open in browser');
  await pressButton('Yes, I applied');
  await advanceTime(PROMPT_DELAY_MS);
}

test('"Yes, I applied" adds an application and shows it on the detail', async () => {
  const { api, job } = await renderJobDetail();
  await returnFromApply();

  await pressButton('Yes, I applied');

  expect(screen.getByText('Applied')).toBeOnTheScreen();
  expect(api.data.applications).toMatchObject([{ jobId: job.id, stage: 'applied' }]);
});

test('"Not yet" adds nothing', async () => {
  const { api } = await renderJobDetail();
  await returnFromApply();

  await pressButton('Not yet');

  expect(screen.queryByText('Did you apply?')).toBeNull();
  expect(api.data.applications).toEqual([]);
});

test('a job that is marked as applied gets no prompt', async () => {
  await renderJobDetail();
  await pressButton('More options');
  await pressButton('Mark as applied');

  await returnFromApply();

  expect(screen.queryByText('Did you apply?')).toBeNull();
});

test('"Yes, I applied" after "Open in browser" returns to the detail without another question', async () => {
  await renderJobDetail();

  await applyInBrowser();

  expect(screen.getByText('Your application')).toBeOnTheScreen();
  expect(screen.queryByText('Did you apply?')).toBeNull();
});

test('"Not yet" after "Open in browser" keeps the page open', async () => {
  await renderJobDetail();
  await pressButton('Apply');
  await pressButton('Open in browser');

  await pressButton('Not yet');

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('the confirmation links to Applications', async () => {
  const { job } = await renderJobDetail();
  await applyInBrowser();

  await pressButton('View');

  expect(await screen.findByTestId(`application-${job.id}`)).toBeOnTheScreen();
});
