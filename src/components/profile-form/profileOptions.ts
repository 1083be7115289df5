import type { SeekingStatus, StudyLevel } from '../../services/api/types';
import type { RadioOption } from '../ui';

export const STUDY_LEVEL_LABELS: Record<StudyLevel, string> = {
  undergraduate: 'Undergraduate',
  graduate: 'Graduate',
  mba: 'MBA',
};

export const SEEKING_STATUSES: { [Status in SeekingStatus]: Required<RadioOption<Status>> } = {
  active: {
    value: 'active',
    label: 'Actively looking',
    description: 'Put jobs first in my feed',
    icon: 'flash',
    tone: 'success',
  },
  open: {
    value: 'open',
    label: 'Open to offers',
    description: 'Mix jobs with advice',
    icon: 'sparkles',
    tone: 'accent',
  },
  interning: {
    value: 'interning',
    label: 'Currently interning',
    description: 'Planning my next step',
    icon: 'briefcase',
    tone: 'video',
  },
  not_looking: {
    value: 'not_looking',
    label: 'Not looking',
    description: 'More advice, fewer jobs',
    icon: 'book',
    tone: 'warning',
  },
};

export const RECRUITER_VISIBILITY = {
  label: 'Let recruiters unlock my profile',
  description:
    'A company that unlocks it sees your name, email address, full profile and video CV. You’ll always see who did.',
};
