import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { QueryList, QueryView } from '../../src/components/query';
import { Button, Text } from '../../src/components/ui';
import { usePagedList } from '../../src/hooks/usePagedList';
import { DeckScreen } from '../../src/screens/DeckScreen';
import { useGetJobQuery, useListJobsInfiniteQuery } from '../../src/store/api/jobEndpoints';
import {
  buildJobSummary,
  buildProblem,
  device,
  pressText,
  pullToRefresh,
  renderApp,
  scrollToEnd,
} from '../support';

jest.mock('../../src/screens/DeckScreen', () => ({ DeckScreen: jest.fn() }));

const jobs = Array.from({ length: 45 }, (_, index) => buildJobSummary({ title: `Job ${index}` }));

function JobList() {
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <Button label="Search" onPress={() => setSearchText('Job 44')} />
      <QueryList
        testID="list"
        query={usePagedList(useListJobsInfiniteQuery({ q: searchText }))}
        contentName="jobs"
        skeleton={<Text>Skeleton</Text>}
        emptyState={<Text>Empty</Text>}
        keyExtractor={(job) => job.id}
        renderItem={(job) => <Text>{job.title}</Text>}
      />
    </>
  );
}

function JobTitle() {
  return (
    <QueryView
      query={useGetJobQuery('unknown')}
      contentName="this job"
      skeleton={null}
      notFoundState={<Text>Not found</Text>}
    >
      {(job) => <Text>{job.title}</Text>}
    </QueryView>
  );
}

function getItemCount() {
  return screen.getByTestId('list').props.data.length;
}

beforeEach(() => {
  jest.mocked(DeckScreen).mockImplementation(JobList);
});

describe('without content', () => {
  it('shows the skeleton during the first load', async () => {
    await renderApp({ handlers: { 'GET /jobs': () => new Promise(() => {}) } });

    expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  });

  it('shows the empty state for an empty list', async () => {
    await renderApp();

    expect(screen.getByText('Empty')).toBeOnTheScreen();
  });

  it('shows a full-screen error whose Retry loads the list', async () => {
    const { api } = await renderApp({ data: { jobs }, handlers: { 'GET /jobs': () => buildProblem(500) } });
    expect(screen.getByText('We couldn’t load jobs')).toBeOnTheScreen();
    api.resetHandler('GET /jobs');

    await pressText('Retry');

    expect(screen.getByText('Job 0')).toBeOnTheScreen();
  });

  it('puts the full-screen error in a scroll view, so that enlarged text cannot hide Retry', async () => {
    await renderApp({ handlers: { 'GET /jobs': () => buildProblem(500) } });

    expect(screen.getByTestId('error-scroll-view')).toContainElement(screen.getByText('Retry'));
  });

  it('says that the device is offline', async () => {
    const { relaunchApp } = await renderApp();
    device.setOnline(false);

    await relaunchApp();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the not-found state for a 404', async () => {
    jest.mocked(DeckScreen).mockImplementation(JobTitle);

    await renderApp();

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('with content', () => {
  it('keeps the previous results until a new search responds', async () => {
    const { api } = await renderApp({ data: { jobs } });
    const deliverResponses = api.delayResponses('GET /jobs');

    await pressText('Search');
    expect(screen.getByText('Job 0')).toBeOnTheScreen();

    deliverResponses();
    expect(await screen.findByText('Job 44')).toBeOnTheScreen();
  });

  it('shows a retry banner above the content when a refresh fails', async () => {
    const { api } = await renderApp({ data: { jobs } });
    api.setHandler('GET /jobs', () => buildProblem(500));

    await pullToRefresh('list');

    expect(screen.getByText('We couldn’t refresh jobs')).toBeOnTheScreen();
    expect(screen.getByText('Job 0')).toBeOnTheScreen();
  });

  it('shows the offline notice above the content', async () => {
    await renderApp({ data: { jobs } });

    device.setOnline(false);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Job 0')).toBeOnTheScreen();
  });
});

describe('pagination', () => {
  it('appends pages until the last one', async () => {
    const { api } = await renderApp({ data: { jobs } });

    for (let scrollCount = 0; scrollCount < 4; scrollCount++) await scrollToEnd('list');

    expect(getItemCount()).toBe(45);
    expect(api.getRequests('GET /jobs')).toHaveLength(3);
  });

  it('reloads only the first page on pull-to-refresh', async () => {
    const { api } = await renderApp({ data: { jobs } });
    await scrollToEnd('list');

    await pullToRefresh('list');

    expect(api.getRequests('GET /jobs').map(({ query }) => query.cursor)).toEqual([
      undefined,
      '20',
      undefined,
    ]);
  });

  describe('after a page fails', () => {
    async function failSecondPage() {
      const { api } = await renderApp({ data: { jobs } });
      api.setHandler('GET /jobs', () => buildProblem(500));
      await scrollToEnd('list');
      return api;
    }

    it("loads that page from the footer's Retry", async () => {
      const api = await failSecondPage();
      api.resetHandler('GET /jobs');

      await pressText('Retry');

      expect(getItemCount()).toBe(40);
    });

    it('does not repeat the request on scroll', async () => {
      const api = await failSecondPage();

      await scrollToEnd('list');

      expect(api.getRequests('GET /jobs')).toHaveLength(2);
    });

    it('shows the banner only when a refresh fails too', async () => {
      await failSecondPage();
      expect(screen.queryByText('We couldn’t refresh jobs')).not.toBeOnTheScreen();

      await pullToRefresh('list');

      expect(screen.getByText('We couldn’t refresh jobs')).toBeOnTheScreen();
    });
  });
});
