import { screen } from '@testing-library/react-native';

import { device, pressButton, selectOption } from '../support';
import { renderJobDetail } from '../support/jobDetail';

async function openReportForm() {
  const app = await renderJobDetail();
  await pressButton('More options');
  await pressButton('Report this job');
  return app;
}

test('a report needs a reason', async () => {
  await openReportForm();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test.each([
  ['It’s closed', 'closed'],
  ['It looks like a scam', 'scam'],
  ['It isn’t entry level', 'not_entry_level'],
])('"%s" is sent as %s', async (name, reason) => {
  const { api } = await openReportForm();

  await selectOption(name);
  await pressButton('Send report');

  expect(api.getRequests('PUT /jobs/{id}/report')).toMatchObject([{ body: { reason } }]);
});

test('a failed report shows its error and keeps the reason', async () => {
  await openReportForm();
  await selectOption('It’s closed');
  device.setOnline(false);

  await pressButton('Send report');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'It’s closed' })).toBeChecked();
});
