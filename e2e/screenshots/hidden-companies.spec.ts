import {
  captureScreen,
  expect,
  getApiUrl,
  getButton,
  goOffline,
  launchApp,
  publishJob,
  test,
} from '../support';
import { openHiddenCompanies } from '../support/jobDetail';

test('list, then offline', async ({ page, user }) => {
  for (const company of [
    'Featherstonehaugh, Cholmondeley and Wriothesley Partners LLP',
    '株式会社みらい',
    'Fernway',
  ]) {
    const { companyId } = await publishJob({ company });
    await user.sendRequest('PUT', `/hidden-companies/${companyId}`);
  }
  await launchApp(page, user);
  await openHiddenCompanies(page);
  await expect(getButton(page, 'Unhide Fernway')).toBeVisible();
  await captureScreen(page, 'hidden-companies/list');

  await goOffline(page);
  await captureScreen(page, 'hidden-companies/offline');
});

test('error, then loading', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/hidden-companies' });
  await launchApp(page, user);
  await openHiddenCompanies(page);
  await expect(page.getByText('We couldn’t load your hidden companies')).toBeVisible();
  await captureScreen(page, 'hidden-companies/error');

  await page.route(`${getApiUrl()}/hidden-companies`, () => {});
  await getButton(page, 'Retry').tap();
  await captureScreen(page, 'hidden-companies/loading');
});

test('empty', async ({ page, user }) => {
  await launchApp(page, user);
  await openHiddenCompanies(page);
  await expect(page.getByText('No hidden companies')).toBeVisible();
  await captureScreen(page, 'hidden-companies/empty');
});
