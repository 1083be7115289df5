import type { VideoCv } from '../services/api/types';
import { useListVideoCvsQuery } from '../store/api/videoCvEndpoints';
import { useProfile } from './useProfile';

export type ReadyVideoCv = Pick<VideoCv, 'id'> & Partial<VideoCv>;

/** The video that recruiters can watch. Offline, only its ID is known, from the stored profile. */
export function useReadyVideoCv(): ReadyVideoCv | undefined {
  const { data: videos } = useListVideoCvsQuery();
  const videoCvId = useProfile().data?.videoCvId;

  if (videos) return videos.find(({ state }) => state === 'ready');
  return videoCvId ? { id: videoCvId } : undefined;
}
