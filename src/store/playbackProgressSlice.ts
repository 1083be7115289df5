import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InterviewSummary } from '../services/api/types';
import { omitLongText } from './sync/changes';

const MAX_ENTRY_COUNT = 50;

/** The summary lets Continue watching show an interview that is on no loaded page. */
export interface PlaybackProgress {
  interview: InterviewSummary;
  positionSec: number;
}

interface PlaybackProgressState {
  /** Unfinished interviews, most recently watched first. */
  entries: PlaybackProgress[];
}

const initialState: PlaybackProgressState = { entries: [] };

export const playbackProgressSlice = createSlice({
  name: 'playbackProgress',
  initialState,
  reducers: {
    playbackProgressSaved(state, { payload: { interview, positionSec } }: PayloadAction<PlaybackProgress>) {
      const entry = { interview: omitLongText(interview), positionSec };
      const otherEntries = state.entries.filter((other) => other.interview.id !== interview.id);
      state.entries = [entry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
    },
    playbackProgressDeleted(state, { payload: interviewId }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ interview }) => interview.id !== interviewId);
    },
  },
  selectors: {
    selectPlaybackProgress: (state) => state.entries,
    selectResumePositionSec: (state, interviewId: string) =>
      state.entries.find(({ interview }) => interview.id === interviewId)?.positionSec ?? 0,
  },
});

export const { playbackProgressSaved, playbackProgressDeleted } = playbackProgressSlice.actions;
export const { selectPlaybackProgress, selectResumePositionSec } = playbackProgressSlice.selectors;
