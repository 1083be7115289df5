import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './renderApp';

export async function longPressJob(job: { id: string }) {
  act(() => fireGestureHandler(getByGestureTestId(`job-long-press-${job.id}`)));
  await flushUpdates();
}
