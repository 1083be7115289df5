import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import type { Application } from '../../services/api/types';
import { radii, spacing } from '../../theme';
import { Button, Text } from '../ui';
import { NoteSheet } from './NoteSheet';
import { StageSheet } from './StageSheet';
import { StageTimeline } from './StageTimeline';

/** An application's history and note, with the buttons and sheets that change them. */
export function ApplicationProgress({ application }: { application: Application }): ReactElement {
  const styles = useStyles();
  const [openSheetName, setOpenSheetName] = useState<'stage' | 'note'>();
  const hasNote = application.note !== '';

  function closeSheet(): void {
    setOpenSheetName(undefined);
  }

  return (
    <View>
      <View style={styles.content}>
        <StageTimeline stageChanges={application.stageChanges} />
        {hasNote && (
          <View style={styles.note}>
            <Text variant="caption" numberOfLines={3}>
              {application.note}
            </Text>
          </View>
        )}
        <View style={styles.actions}>
          <Button
            label={hasNote ? 'Edit note' : 'Add note'}
            accessibilityHint={application.job.title}
            variant="neutral"
            size="small"
            style={styles.action}
            onPress={() => setOpenSheetName('note')}
          />
          <Button
            label="Change stage"
            accessibilityHint={application.job.title}
            variant="secondary"
            size="small"
            style={styles.action}
            onPress={() => setOpenSheetName('stage')}
          />
        </View>
      </View>
      <StageSheet application={application} isVisible={openSheetName === 'stage'} onClose={closeSheet} />
      {openSheetName === 'note' && <NoteSheet application={application} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.md },
  note: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.background },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
