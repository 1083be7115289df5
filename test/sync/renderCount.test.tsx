import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/ui';
import { useApplicationStage } from '../../src/hooks/useApplications';
import { useFavouriteToggle } from '../../src/hooks/useFavourites';
import { DeckScreen } from '../../src/screens/DeckScreen';
import type { JobSummary } from '../../src/services/api/types';
import { buildJobSummary, flushUpdates, renderApp } from '../support';

jest.mock('../../src/screens/DeckScreen', () => ({ DeckScreen: jest.fn() }));

const recordRender = jest.fn();

function JobRow({ job }: { job: JobSummary }) {
  const { isFavourite, toggleFavourite } = useFavouriteToggle(job);
  useApplicationStage(job.id);
  recordRender(job.id, isFavourite);
  return <Button label={job.id} onPress={toggleFavourite} />;
}

it('renders only the toggled row, once, from the toggle to its acknowledgement', async () => {
  const jobs = ['first', 'second', 'third'].map((id) => buildJobSummary({ id }));
  jest.mocked(DeckScreen).mockReturnValue(
    <>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
    </>,
  );
  await renderApp({ data: { jobs } });
  recordRender.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'second' }));
  await flushUpdates();

  expect(recordRender.mock.calls).toEqual([['second', true]]);
});
