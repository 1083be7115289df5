import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTopics } from '../../hooks/useTopics';
import type { Profile } from '../../services/api/types';
import { spacing } from '../../theme';
import { SEEKING_STATUSES, STUDY_LEVEL_LABELS } from '../profile-form/profileOptions';
import { Avatar, Badge, BadgeRow, Card, IconButton, OptionalArtwork, Text } from '../ui';

const MAX_HEADING_NAME_LENGTH = 28;

interface IdentityCardProps {
  profile: Profile;
  onEdit: () => void;
}

export function IdentityCard({ profile, onEdit }: IdentityCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const topics = useTopics().data?.filter(({ id }) => profile.topics.includes(id));
  const { label, icon, tone } = SEEKING_STATUSES[profile.seekingStatus];
  const hasLongName = profile.displayName.length > MAX_HEADING_NAME_LENGTH;
  const hasDetailsBesideAvatar = !isCompact && !hasLongName;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <OptionalArtwork>
          <Avatar name={profile.displayName} size={isCompact ? 48 : 64} />
        </OptionalArtwork>
        <View style={styles.text}>
          <Text role="heading" variant={hasDetailsBesideAvatar ? 'heading' : 'subheading'}>
            {profile.displayName}
          </Text>
          {hasDetailsBesideAvatar && <ProfileDetails profile={profile} />}
        </View>
        <IconButton
          icon="create-outline"
          label="Edit profile"
          color="accent"
          style={styles.edit}
          onPress={onEdit}
        />
      </View>
      {!hasDetailsBesideAvatar && <ProfileDetails profile={profile} />}
      <BadgeRow>
        <Badge label={label} icon={icon} tone={tone} />
        {topics?.map(({ id, name }) => (
          <Badge key={id} label={name} />
        ))}
      </BadgeRow>
    </Card>
  );
}

function ProfileDetails({ profile }: { profile: Profile }): ReactElement {
  const { studyLevel, graduationYear, university, location } = profile;

  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {STUDY_LEVEL_LABELS[studyLevel]} · Class of {graduationYear}
      </Text>
      {university !== null && (
        <Text variant="caption" color="textSecondary">
          {university}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {location.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  edit: { marginHorizontal: -spacing.md },
});
