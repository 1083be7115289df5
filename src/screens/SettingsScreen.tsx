import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppearanceSetting } from '../components/settings/AppearanceSetting';
import { DeleteAccountRow } from '../components/settings/DeleteAccountRow';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { SignOutRow } from '../components/settings/SignOutRow';
import { WebLinkRow } from '../components/settings/WebLinkRow';
import { BackHeader, ContentScrollView, MenuGroup, MenuRow, Screen, Text } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { useDataExport } from '../hooks/useDataExport';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { apiUrl } = useServices();
  const { exportData, isExporting } = useDataExport();

  return (
    <Screen>
      <BackHeader title="Settings" onBack={navigation.goBack} />
      <ContentScrollView contentContainerStyle={styles.content}>
        <NotificationSettings />
        <AppearanceSetting />
        <MenuGroup title="About">
          <WebLinkRow icon="shield-checkmark-outline" label="Privacy policy" url={`${apiUrl}/privacy`} />
          <MenuRow icon="ribbon-outline" label="Credits" onPress={() => navigation.navigate('Credits')} />
        </MenuGroup>
        <MenuGroup title="Account">
          <MenuRow
            icon="download-outline"
            label="Export my data"
            description="Everything we store, in one file"
            trailingIcon={null}
            isSubmitting={isExporting}
            onPress={exportData}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </MenuGroup>
        <Text variant="caption" color="textSecondary" align="center" style={styles.version}>
          GradDeck {Constants.expoConfig?.version}
        </Text>
      </ContentScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  version: { marginTop: spacing.sm },
});
