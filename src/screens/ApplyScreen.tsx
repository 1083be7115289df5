import { openURL } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppliedPromptSheet } from '../components/applications/AppliedPromptSheet';
import { BrowserHeader } from '../components/apply/BrowserHeader';
import { PageErrorState } from '../components/apply/PageErrorState';
import { ConfirmDialog, Screen } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { useApplicationStage } from '../hooks/useApplications';
import { useBrowserPage } from '../hooks/useBrowserPage';
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';
import type { RootScreenProps } from '../navigation/types';
import { showToast } from '../services/toast';

export function ApplyScreen({ navigation, route }: RootScreenProps<'Apply'>): ReactElement {
  const { job } = route.params;
  const { inAppBrowser } = useServices();
  const page = useBrowserPage(job.applyUrl);
  const hasApplication = useApplicationStage(job.id) !== undefined;
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const [hasAppliedInBrowser, setHasAppliedInBrowser] = useState(false);
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(
    page.hasInteracted && !hasAppliedInBrowser,
  );

  useEffect(() => {
    if (hasAppliedInBrowser) navigation.goBack();
  }, [hasAppliedInBrowser, navigation]);

  async function openInBrowser(): Promise<void> {
    try {
      await openURL(page.url);
      // The prompt waits for the user's return, above a page that keeps its input.
      setIsPromptVisible(!hasApplication);
    } catch {
      showToast('We couldn’t open your browser.');
    }
  }

  return (
    // WKWebView insets its own content for the keyboard; Android's edge-to-edge window does not resize.
    <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={styles.fill}>
      <Screen hasBottomInset>
        <BrowserHeader
          url={page.url}
          progress={page.hasError ? 1 : page.progress}
          canGoBack={page.canGoBack}
          onGoBack={page.goBack}
          onOpenInBrowser={openInBrowser}
          onClose={navigation.goBack}
        />
        <View style={styles.fill}>
          <View aria-hidden={page.hasError} style={styles.fill}>
            <inAppBrowser.View {...page.viewProps} />
          </View>
          {page.hasError && <PageErrorState onRetry={page.reloadPage} onOpenInBrowser={openInBrowser} />}
        </View>
        <ConfirmDialog
          isDestructive
          isVisible={isConfirming}
          icon="exit-outline"
          title="Leave this page?"
          message="Anything you haven’t submitted will be lost."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
        <AppliedPromptSheet
          job={job}
          isVisible={isPromptVisible}
          onConfirm={() => setHasAppliedInBrowser(true)}
          onClose={() => setIsPromptVisible(false)}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
