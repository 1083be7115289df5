import { screen } from '@testing-library/react-native';

import {
  buildCompany,
  buildHiddenCompany,
  buildJobItem,
  buildJobSummary,
  buildProblem,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../support';

const COMPANY_FIELDS = { company: 'Fernway', companyId: 'fernway' };
const openJob = buildJobSummary({ ...COMPANY_FIELDS, title: 'Marketing Intern' });

async function openCompany({ data, handlers }: RenderAppOptions) {
  const linkedJob = buildJobSummary(COMPANY_FIELDS);
  const app = await renderApp({
    path: `jobs/${linkedJob.id}`,
    data: { unlistedItems: [buildJobItem(linkedJob)], ...data },
    handlers,
  });
  await pressElement(await screen.findByRole('link', { name: 'Fernway' }));
  return app;
}

it('shows the company’s description', async () => {
  await openCompany({
    data: { companies: [buildCompany({ id: 'fernway', description: 'We make bicycles.' })] },
  });

  expect(await screen.findByText('We make bicycles.')).toBeOnTheScreen();
});

it('expands a long description', async () => {
  const description = 'We make bicycles. '.repeat(20).trim();
  await openCompany({ data: { companies: [buildCompany({ id: 'fernway', description })] } });
  expect(await screen.findByText(description)).toHaveProp('numberOfLines');

  await pressButton('Read more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

it('lists only the company’s jobs', async () => {
  await openCompany({ data: { jobs: [openJob, buildJobSummary({ title: 'Risk Analyst' })] } });

  expect(await screen.findByText('Marketing Intern')).toBeOnTheScreen();
  expect(screen.queryByText('Risk Analyst')).toBeNull();
});

it('offers the Jobs tab when the company has no open jobs', async () => {
  await openCompany({});

  await pressButton('Browse jobs');

  expect(await screen.findByLabelText('Search jobs')).toBeOnTheScreen();
});

it('lists a hidden company’s jobs after "Unhide company"', async () => {
  await openCompany({
    data: { hiddenCompanies: [buildHiddenCompany({ companyId: 'fernway' })] },
    handlers: {
      'GET /jobs': (_request, data) => ({
        items: data.hiddenCompanies.length > 0 ? [] : [openJob],
        nextCursor: null,
        suggestion: null,
      }),
    },
  });
  expect(await screen.findByText('You’ve hidden this company')).toBeOnTheScreen();

  await pressButton('Unhide company');

  expect(await screen.findByText('Marketing Intern')).toBeOnTheScreen();
});

it('does not claim that there are no jobs when the hidden companies fail to load', async () => {
  await openCompany({ handlers: { 'GET /hidden-companies': () => buildProblem(500) } });

  expect(await screen.findByText('We couldn’t load jobs')).toBeOnTheScreen();
});
