import { screen } from '@testing-library/react-native';

import { buildHiddenCompany, buildProblem, device, openTab, pressButton, renderApp } from '../support';
import { renderJobDetail } from '../support/jobDetail';

const COMPANY_FIELDS = { company: 'Fernway', companyId: 'fernway' };

async function hideCompany() {
  await pressButton('More options');
  await pressButton('Hide Fernway');
}

async function openHiddenCompanies() {
  const hiddenCompanies = [buildHiddenCompany({ companyId: 'fernway', companyName: 'Fernway' })];
  const app = await renderApp({ data: { hiddenCompanies } });
  await openTab('Profile');
  await pressButton('Who can see me');
  await pressButton('Hidden companies');
  return app;
}

test('a job’s menu hides its company', async () => {
  const { api } = await renderJobDetail(COMPANY_FIELDS);

  await hideCompany();

  expect(await screen.findByText('You’ve hidden this company.')).toBeOnTheScreen();
  expect(api.data.hiddenCompanies).toMatchObject([{ companyId: 'fernway' }]);
});

test('Undo unhides the company after the job has been left', async () => {
  const { api } = await renderJobDetail(COMPANY_FIELDS);
  await hideCompany();
  await pressButton('Back');

  await pressButton('Undo');

  expect(api.data.hiddenCompanies).toEqual([]);
});

test('the menu explains the limit on hidden companies', async () => {
  const { api } = await renderJobDetail(COMPANY_FIELDS);
  api.setHandler('PUT /hidden-companies/{companyId}', () =>
    buildProblem(409, 'hidden_company_limit_reached'),
  );

  await hideCompany();

  expect(await screen.findByText(/You can’t hide any more companies/)).toBeOnTheScreen();
});

test('Unhide removes a company from the list', async () => {
  const { api } = await openHiddenCompanies();

  await pressButton('Unhide Fernway');

  expect(await screen.findByText('No hidden companies')).toBeOnTheScreen();
  expect(api.data.hiddenCompanies).toEqual([]);
});

test('Undo hides an unhidden company again', async () => {
  const { api } = await openHiddenCompanies();
  await pressButton('Unhide Fernway');

  await pressButton('Undo');

  expect(api.data.hiddenCompanies).toMatchObject([{ companyId: 'fernway' }]);
});

test('a company stays listed when Unhide fails', async () => {
  await openHiddenCompanies();
  await screen.findByText('Fernway');
  device.setOnline(false);

  await pressButton('Unhide Fernway');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByText('Fernway')).toBeOnTheScreen();
});
