import { fireEvent, screen } from '@testing-library/react-native';

import { recentSearchAdded } from '../../src/store/recentSearchesSlice';
import { rootReducer } from '../../src/store/rootReducer';
import { userDataCleared } from '../../src/store/sessionSlice';
import { advanceTime, buildJobSummary, openTab, pressButton } from '../support';
import { getSearchField, renderJobsTab, typeQuery } from '../support/jobSearch';

async function submitQuery(query: string) {
  await typeQuery(query);
  fireEvent(getSearchField(), 'submitEditing');
}

async function focusEmptyField() {
  fireEvent(getSearchField(), 'focus');
  await typeQuery('');
}

describe('the Jobs tab', () => {
  it('repeats a recent search', async () => {
    await renderJobsTab();
    await submitQuery('risk');
    await focusEmptyField();

    await pressButton('risk');

    expect(getSearchField()).toHaveDisplayValue('risk');
  });

  it('keeps recent searches after a relaunch', async () => {
    const { relaunchApp } = await renderJobsTab();
    await submitQuery('risk');
    await advanceTime(100);

    await relaunchApp();
    await openTab('Jobs');
    await focusEmptyField();

    expect(screen.getByRole('button', { name: 'risk' })).toBeOnTheScreen();
  });

  it('adds an unsubmitted query when the user leaves its results', async () => {
    await renderJobsTab({ data: { jobs: [buildJobSummary({ title: 'Risk Analyst' })] } });
    await typeQuery('ri');
    await typeQuery('risk');

    await openTab('Deck');
    await openTab('Jobs');
    await focusEmptyField();

    expect(screen.getByRole('button', { name: 'risk' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'ri' })).toBeNull();
  });

  it('clears the recent searches', async () => {
    await renderJobsTab();
    await submitQuery('risk');
    await focusEmptyField();

    await pressButton('Clear');
    await focusEmptyField();

    expect(screen.queryByText('Recent searches')).toBeNull();
  });

  it('returns to the jobs with Cancel', async () => {
    await renderJobsTab({ data: { jobs: [buildJobSummary({ title: 'Risk Analyst' })] } });
    await submitQuery('risk');
    await focusEmptyField();

    await pressButton('Cancel');

    expect(screen.getByText('Risk Analyst')).toBeOnTheScreen();
  });
});

describe('the store', () => {
  function addQueries(queries: string[]) {
    return queries.map((query) => recentSearchAdded(query)).reduce(rootReducer, undefined);
  }

  it('moves a repeated query to the front, whatever its case, accents and spaces', () => {
    const state = addQueries(['analyst zurich', 'law', ' Analyst  Zürich ']);

    expect(state.recentSearches.queries).toEqual(['Analyst  Zürich', 'law']);
  });

  it('keeps the six newest queries', () => {
    expect(addQueries([...'abcdefg']).recentSearches.queries).toEqual([...'gfedcb']);
  });

  it('ignores a blank query', () => {
    expect(addQueries(['  ']).recentSearches.queries).toEqual([]);
  });

  it('removes the queries with the user’s data', () => {
    const state = rootReducer(addQueries(['law']), userDataCleared());

    expect(state.recentSearches.queries).toEqual([]);
  });
});
