import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PromptMode = 'prompts' | 'script' | 'off';

interface PromptSettings {
  mode: PromptMode;
  script: string;
}

const initialState: PromptSettings = { mode: 'prompts', script: '' };

export const videoPromptsSlice = createSlice({
  name: 'videoPrompts',
  initialState,
  reducers: {
    promptModeChanged(state, { payload: mode }: PayloadAction<PromptMode>) {
      state.mode = mode;
    },
    scriptChanged(state, { payload: script }: PayloadAction<string>) {
      state.script = script;
    },
  },
});

export const { promptModeChanged, scriptChanged } = videoPromptsSlice.actions;
