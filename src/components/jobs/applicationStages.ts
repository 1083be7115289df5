import type { ApplicationStage } from '../../services/api/types';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

/** In the order in which an application progresses. */
export const APPLICATION_STAGES: Record<ApplicationStage, { label: string; icon: IconName; tone: Tone }> = {
  applied: { label: 'Applied', icon: 'checkmark', tone: 'success' },
  interviewing: { label: 'Interviewing', icon: 'chatbubbles', tone: 'accent' },
  offer: { label: 'Offer', icon: 'trophy', tone: 'video' },
  rejected: { label: 'Rejected', icon: 'close', tone: 'neutral' },
};
