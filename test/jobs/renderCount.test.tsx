import { fireEvent } from '@testing-library/react-native';

import { JobCardHeader } from '../../src/components/jobs/JobCardHeader';
import { advanceTime, buildJobSummary } from '../support';
import { longPressJob } from '../support/jobCards';
import { getSearchField, renderJobsTab } from '../support/jobSearch';

// JobCardHeader is not memoised, so it renders whenever its card does.
jest.mock('../../src/components/jobs/JobCardHeader', () => ({ JobCardHeader: jest.fn(() => null) }));

const jobs = Array.from({ length: 8 }, () => buildJobSummary());

function getRenderedJobIds() {
  return jest.mocked(JobCardHeader).mock.calls.map(([props]) => props.job.id);
}

beforeEach(async () => {
  await renderJobsTab({ data: { jobs } });
  jest.mocked(JobCardHeader).mockClear();
});

it('re-renders one row, once, when a favourite is toggled and synced', async () => {
  await longPressJob(jobs[2]);
  await advanceTime(1000);

  expect(getRenderedJobIds()).toEqual([jobs[2].id]);
});

it('re-renders no row for a keystroke in the search field', () => {
  fireEvent.changeText(getSearchField(), 'a');

  expect(getRenderedJobIds()).toEqual([]);
});
