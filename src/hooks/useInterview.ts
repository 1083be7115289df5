import { useEffect } from 'react';

import { isNotFoundError } from '../services/api/apiError';
import type { Interview } from '../services/api/types';
import { useGetInterviewQuery } from '../store/api/insightEndpoints';
import { useAppDispatch } from '../store/hooks';
import { playbackProgressDeleted } from '../store/playbackProgressSlice';
import type { QueryState } from './queryState';

/** Loads an interview, and removes it from Continue watching if it was withdrawn. */
export function useInterview(interviewId: string): QueryState<Interview> {
  const dispatch = useAppDispatch();
  const query = useGetInterviewQuery(interviewId);
  const isWithdrawn = isNotFoundError(query.error);

  useEffect(() => {
    if (isWithdrawn) dispatch(playbackProgressDeleted(interviewId));
  }, [dispatch, interviewId, isWithdrawn]);

  return { ...query, data: query.currentData };
}
