import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { JobSummary } from '../services/api/types';
import { useApplicationStage } from './useApplications';
import { useRootNavigation } from './useRootNavigation';

/** Covers the Apply screen's exit. iOS cannot present the prompt while that screen's dialog is closing. */
const PROMPT_DELAY_MS = 500;

interface ApplyFlow {
  isPromptVisible: boolean;
  openApplicationPage: () => void;
  closePrompt: () => void;
}

/** Opens the employer's page, and prompts on return unless `job` already has an application. */
export function useApplyFlow(job: JobSummary): ApplyFlow {
  const navigation = useRootNavigation();
  const hasApplication = useApplicationStage(job.id) !== undefined;
  const isPromptPending = useRef(false);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isPromptPending.current) return undefined;
      const timeout = setTimeout(() => {
        isPromptPending.current = false;
        setIsPromptVisible(!hasApplication);
      }, PROMPT_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [hasApplication]),
  );

  function openApplicationPage(): void {
    isPromptPending.current = true;
    navigation.navigate('Apply', { job });
  }

  return { isPromptVisible, openApplicationPage, closePrompt: () => setIsPromptVisible(false) };
}
