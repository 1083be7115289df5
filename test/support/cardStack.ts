import { act, screen } from '@testing-library/react-native';
import { type PanGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './renderApp';

interface Drag {
  translationX: number;
  velocityX?: number;
}

/** Drags the view of the pan gesture `gestureTestId`, then releases it. */
export async function dragAndRelease(gestureTestId: string, { translationX, velocityX = 0 }: Drag) {
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX * 0.9 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await flushUpdates();
}

/** Returns the top card's animated view. The other cards are hidden from queries. */
export function getTopCard() {
  return screen.getByTestId(/^swipe-card-/);
}

export function dragTopCard(drag: Drag) {
  return dragAndRelease(getTopCard().props.testID.replace('swipe-card-', 'card-drag-'), drag);
}

export function swipeTopCard(direction: 'left' | 'right') {
  return dragTopCard({ translationX: direction === 'right' ? 200 : -200 });
}
