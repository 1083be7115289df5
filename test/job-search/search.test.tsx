import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildJobSummary,
  buildProblem,
  device,
  flushUpdates,
  pressButton,
  pullToRefresh,
  scrollToEnd,
} from '../support';
import { getSearchField, renderJobsTab, typeQuery } from '../support/jobSearch';

const analystJob = buildJobSummary({ title: 'Risk Analyst' });
const engineerJob = buildJobSummary({ title: 'Software Engineer' });

function renderSearch() {
  return renderJobsTab({ data: { jobs: [analystJob, engineerJob] } });
}

describe('typing', () => {
  it('sends one trimmed query for a burst of keystrokes', async () => {
    const { api } = await renderSearch();

    for (const text of ['r', 'ri', 'ris']) {
      fireEvent.changeText(getSearchField(), text);
      await advanceTime(100);
    }
    await typeQuery('  risk ');

    expect(api.getRequests('GET /jobs').map(({ query }) => query)).toEqual([{}, { q: 'risk' }]);
  });

  it('limits the query to 100 characters', async () => {
    await renderSearch();

    expect(getSearchField()).toHaveProp('maxLength', 100);
  });

  it('keeps the previous results until the new ones arrive', async () => {
    const { api } = await renderSearch();
    const deliverResponses = api.delayResponses('GET /jobs');

    await typeQuery('risk');
    expect(await screen.findByLabelText('Searching')).toBeOnTheScreen();
    expect(screen.getByText('Software Engineer')).toBeOnTheScreen();

    deliverResponses();
    await flushUpdates();
    expect(screen.queryByText('Software Engineer')).toBeNull();
  });

  it('ignores a late response to an earlier query', async () => {
    const { api } = await renderSearch();
    let deliverLateResponse = () => {};
    api.setHandler('GET /jobs', async () => {
      await new Promise<void>((resolve) => (deliverLateResponse = resolve));
      return { items: [analystJob], nextCursor: null, suggestion: null };
    });
    await typeQuery('risk');
    api.resetHandler('GET /jobs');
    await typeQuery('software');

    deliverLateResponse();
    await flushUpdates();

    expect(screen.getByText('Software Engineer')).toBeOnTheScreen();
    expect(screen.queryByText('Risk Analyst')).toBeNull();
  });
});

describe('without results', () => {
  it('shows "No matches"', async () => {
    await renderSearch();

    await typeQuery('zookeeper');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('searches for the spelling suggestion', async () => {
    const { api } = await renderSearch();
    api.setHandler('GET /jobs', () => ({ items: [], nextCursor: null, suggestion: 'engineer' }));
    await typeQuery('enginer');
    api.resetHandler('GET /jobs');

    await pressButton('Did you mean “engineer”?');

    expect(getSearchField()).toHaveDisplayValue('engineer');
    expect(await screen.findByText('Software Engineer')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('loads the next page at its end', async () => {
    await renderJobsTab({ data: { jobs: Array.from({ length: 25 }, () => buildJobSummary()) } });

    await scrollToEnd('job-list');

    expect(screen.getByTestId('job-list').props.data).toHaveLength(25);
  });

  it('shows a new job after pull-to-refresh', async () => {
    const { api } = await renderSearch();
    api.data.jobs = [buildJobSummary({ title: 'Marketing Intern' })];

    await pullToRefresh('job-list');

    expect(await screen.findByText('Marketing Intern')).toBeOnTheScreen();
  });
});

describe('a server error', () => {
  it('keeps the previous results under a retry banner', async () => {
    const { api } = await renderSearch();
    api.setHandler('GET /jobs', () => buildProblem(500));

    await typeQuery('risk');

    expect(await screen.findByText('We couldn’t refresh jobs')).toBeOnTheScreen();
    expect(screen.getByText('Software Engineer')).toBeOnTheScreen();
  });

  it('does not keep an earlier "No matches"', async () => {
    const { api } = await renderSearch();
    await typeQuery('zookeeper');
    api.setHandler('GET /jobs', () => buildProblem(500));

    await typeQuery('risk');

    expect(await screen.findByText('We couldn’t load jobs')).toBeOnTheScreen();
    expect(screen.queryByText('No matches')).toBeNull();
  });

  it('is cleared by Retry', async () => {
    const { api } = await renderJobsTab({
      data: { jobs: [analystJob] },
      handlers: { 'GET /jobs': () => buildProblem(500) },
    });
    api.resetHandler('GET /jobs');

    await pressButton('Retry');

    expect(await screen.findByText('Risk Analyst')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('says so above the loaded results', async () => {
    await renderSearch();

    device.setOnline(false);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Risk Analyst')).toBeOnTheScreen();
  });

  it('refuses a new search', async () => {
    await renderSearch();
    device.setOnline(false);

    await typeQuery('risk');

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
    expect(screen.queryByText('Software Engineer')).toBeNull();
  });

  it('runs the refused search on reconnection', async () => {
    await renderSearch();
    device.setOnline(false);
    await typeQuery('risk');

    device.setOnline(true);
    await flushUpdates();

    expect(await screen.findByText('Risk Analyst')).toBeOnTheScreen();
    expect(screen.queryByText('Software Engineer')).toBeNull();
  });
});
