import { fireEvent, screen } from '@testing-library/react-native';

import { buildLocationSuggestion, type FakeApi, pressButton, selectOption } from '../support';
import { getSearchField, renderJobsTab, typeQuery } from '../support/jobSearch';

function getLastSearch(api: FakeApi) {
  return api.getRequests('GET /jobs').at(-1)?.query;
}

function toggleVisaSwitch() {
  fireEvent.press(screen.getByRole('switch', { name: 'Sponsors visas' }));
}

describe('a chip', () => {
  it.each([
    ['Type', 'Internship', { kind: 'internship' }],
    ['Topic', 'Data & AI', { topic: 'data-ai' }],
    ['Posted', 'Last 7 days', { postedWithin: '7' }],
    ['Work mode', 'On site', { workMode: 'on_site' }],
  ])('filters by %s', async (chipLabel, optionLabel, expectedSearch) => {
    const { api } = await renderJobsTab();

    await pressButton(chipLabel);
    await selectOption(optionLabel);

    expect(getLastSearch(api)).toEqual(expectedSearch);
    expect(screen.getByRole('button', { name: `Remove ${optionLabel}` })).toBeOnTheScreen();
  });

  it('filters by visa sponsorship without a sheet', async () => {
    const { api } = await renderJobsTab();

    await pressButton('Sponsors visas');

    expect(getLastSearch(api)).toEqual({ visaSponsorship: 'true' });
  });

  it('removes only its own filter', async () => {
    const { api } = await renderJobsTab();
    await pressButton('Sponsors visas');
    await pressButton('Type');
    await selectOption('Internship');

    await pressButton('Remove Sponsors visas');

    expect(getLastSearch(api)).toEqual({ kind: 'internship' });
  });
});

describe('the location sheet', () => {
  it('applies a suggestion with its region and country', async () => {
    const label = 'Portland, Oregon, United States';
    const { api } = await renderJobsTab({ data: { locations: [buildLocationSuggestion({ label })] } });
    await pressButton('Location');

    fireEvent.changeText(screen.getByLabelText('City, region or country'), 'Portl');
    await pressButton(label);

    expect(getLastSearch(api)).toEqual({ location: label });
    expect(screen.getByRole('button', { name: 'Remove Portland' })).toBeOnTheScreen();
  });

  it.each([
    [' München ', { location: 'München' }],
    ['  ', {}],
  ])('trims the typed text "%s"', async (text, expectedSearch) => {
    const { api } = await renderJobsTab();
    await pressButton('Location');

    fireEvent.changeText(screen.getByLabelText('City, region or country'), text);
    await pressButton('Show jobs');

    expect(getLastSearch(api)).toEqual(expectedSearch);
  });

  it('offers the profile’s location', async () => {
    const { api } = await renderJobsTab();
    await pressButton('Location');

    await pressButton('London');

    expect(getLastSearch(api)).toEqual({ location: api.data.profile?.location.label });
  });
});

describe('the sheet with all filters', () => {
  it('applies several choices in one search', async () => {
    const { api } = await renderJobsTab();
    await pressButton('All filters');

    await selectOption('Internship');
    toggleVisaSwitch();
    await pressButton('Show jobs');

    expect(api.getRequests('GET /jobs').map(({ query }) => query)).toEqual([
      {},
      { kind: 'internship', visaSponsorship: 'true' },
    ]);
  });

  it('omits visa sponsorship once it is switched off', async () => {
    const { api } = await renderJobsTab();
    await pressButton('Sponsors visas');
    await pressButton('All filters, 1 active');

    toggleVisaSwitch();
    await selectOption('Hybrid');
    await pressButton('Show jobs');

    expect(getLastSearch(api)).toEqual({ workMode: 'hybrid' });
  });

  it('discards its choices when it is closed', async () => {
    await renderJobsTab();
    await pressButton('All filters');
    await selectOption('Internship');

    await pressButton('Close');
    await pressButton('All filters');

    expect(screen.getByRole('radio', { name: 'Any type' })).toBeChecked();
  });

  it('clears every filter with Reset', async () => {
    await renderJobsTab();
    await pressButton('Sponsors visas');
    await pressButton('All filters, 1 active');

    await pressButton('Reset');
    await pressButton('Show jobs');

    expect(screen.queryByRole('button', { name: 'Remove Sponsors visas' })).toBeNull();
  });
});

it('keeps the query when "Clear filters" is pressed under "No matches"', async () => {
  const { api } = await renderJobsTab();
  await pressButton('Sponsors visas');
  await typeQuery('analyst');

  await pressButton('Clear filters');

  expect(getSearchField()).toHaveDisplayValue('analyst');
  expect(getLastSearch(api)).toEqual({ q: 'analyst' });
});
