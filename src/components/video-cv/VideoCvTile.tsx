import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ReadyVideoCv, useReadyVideoCv } from '../../hooks/useReadyVideoCv';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectVideoUpload } from '../../store/video-cv/uploadSlice';
import { spacing } from '../../theme';
import { formatSeconds } from '../../utils/timeFormatting';
import { Button, Card, Divider, Icon } from '../ui';
import { UploadTileRow } from './UploadTileRow';
import { ThumbnailFrame, VideoThumbnail } from './VideoThumbnail';
import { VideoTileRow } from './VideoTileRow';

const TITLE = 'Video CV';

function getReadyMessage({ durationSec }: ReadyVideoCv, hasUpload: boolean): string {
  const message = hasUpload
    ? 'This video stays on your profile until the new one is ready.'
    : 'Only companies that unlock your profile can watch it.';
  return durationSec === undefined ? message : `${formatSeconds(durationSec)}. ${message}`;
}

export function VideoCvTile(): ReactElement {
  const navigation = useRootNavigation();
  const video = useReadyVideoCv();
  const upload = useAppSelector(selectVideoUpload);
  const openRecorder = (): void => navigation.navigate('VideoCvRecorder');

  return (
    <Card testID="video-cv-tile" style={styles.tile}>
      {!video && !upload && (
        <VideoTileRow
          title={TITLE}
          badge={{ label: '1 min', tone: 'video', icon: 'time-outline' }}
          message="Show recruiters the person behind the CV, with prompts to guide you."
          thumbnail={
            <ThumbnailFrame>
              <Icon name="videocam" size={32} color="onMedia" />
            </ThumbnailFrame>
          }
        >
          <Button size="small" label="Record video CV" icon="videocam" onPress={openRecorder} />
        </VideoTileRow>
      )}
      {video && (
        <VideoTileRow
          title={TITLE}
          badge={{ label: 'Ready', tone: 'success', icon: 'checkmark' }}
          message={getReadyMessage(video, upload !== null)}
          thumbnail={
            <VideoThumbnail
              key={video.id}
              label="Play your video CV"
              videoUrl={video.playbackUrl}
              onPress={() => navigation.navigate('VideoCvPlayer', { videoCvId: video.id })}
            />
          }
        >
          {!upload && (
            <Button
              size="small"
              variant="secondary"
              label="Record again"
              icon="videocam"
              onPress={openRecorder}
            />
          )}
        </VideoTileRow>
      )}
      {video && upload && <Divider />}
      {upload && (
        <UploadTileRow title={video ? 'New video' : TITLE} upload={upload} onOpenRecorder={openRecorder} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.lg },
});
