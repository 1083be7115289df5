import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '../components/query';
import {
  BackHeader,
  Button,
  ButtonRow,
  ContentScrollView,
  EmptyState,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../components/ui';
import { DarkScreenScope } from '../components/video-cv/DarkScreenScope';
import { DeleteVideoCvButton } from '../components/video-cv/DeleteVideoCvButton';
import { PortraitVideo } from '../components/video-cv/PortraitVideo';
import type { RootScreenProps } from '../navigation/types';
import { isNotFoundError } from '../services/api/apiError';
import { useGetVideoCvQuery } from '../store/api/videoCvEndpoints';
import { useAppSelector } from '../store/hooks';
import { selectVideoUpload } from '../store/video-cv/uploadSlice';
import { radii, scrollContentStyle, spacing } from '../theme';

export function VideoCvPlayerScreen({ navigation, route }: RootScreenProps<'VideoCvPlayer'>): ReactElement {
  const { videoCvId } = route.params;
  const videoQuery = useGetVideoCvQuery(videoCvId);
  const hasUpload = useAppSelector((state) => selectVideoUpload(state) !== null);
  const isNotFound = isNotFoundError(videoQuery.error);
  const openRecorder = (): void => navigation.replace('VideoCvRecorder');

  const deleteButton = <DeleteVideoCvButton videoCvId={videoCvId} onDeleted={navigation.goBack} />;
  const actions = hasUpload ? (
    deleteButton
  ) : (
    <ButtonRow>
      {deleteButton}
      <Button label="Record again" variant="secondary" onPress={openRecorder} />
    </ButtonRow>
  );

  return (
    <DarkScreenScope>
      <Screen actions={!isNotFound && actions}>
        <BackHeader title="Your video CV" variant="close" onBack={navigation.goBack} />
        <QueryView
          query={videoQuery}
          contentName="your video"
          hasNotice={false}
          skeleton={
            <SkeletonGroup style={[scrollContentStyle, styles.content]}>
              <Skeleton radius={radii.sheet} style={styles.skeleton} />
            </SkeletonGroup>
          }
          notFoundState={
            <ContentScrollView>
              <EmptyState
                icon="videocam-off"
                secondaryIcon="help"
                tone="video"
                title="This video is no longer here"
                message="It was deleted or replaced on another device."
                action={{ label: 'Record video CV', onPress: openRecorder }}
              />
            </ContentScrollView>
          }
        >
          {({ playbackUrl }) => (
            <ContentScrollView contentContainerStyle={styles.content}>
              {playbackUrl !== undefined && <PortraitVideo url={playbackUrl} />}
              <Text variant="caption" color="textSecondary" align="center">
                Companies see this once they unlock your profile.
              </Text>
            </ContentScrollView>
          )}
        </QueryView>
      </Screen>
    </DarkScreenScope>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  skeleton: { flex: 1 },
});
