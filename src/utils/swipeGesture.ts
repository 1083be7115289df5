/** The horizontal movement, in points, that turns a touch into a drag. */
export const DRAG_ACTIVATION_DISTANCE = 10;

/** The distance, in points, beyond which releasing a drag commits the swipe. */
export const SWIPE_THRESHOLD = 96;

const PROJECTION_DURATION_SEC = 0.1;

interface Release {
  translationX: number;
  /** In points per second. */
  velocityX: number;
}

/** Projects the release along its velocity, so a short flick commits and a flick back to the centre cancels. */
export function getSwipeDirection({ translationX, velocityX }: Release): 'left' | 'right' | undefined {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_DURATION_SEC;
  if (translationX > 0 && projectedX >= SWIPE_THRESHOLD) return 'right';
  if (translationX < 0 && projectedX <= -SWIPE_THRESHOLD) return 'left';
  return undefined;
}
