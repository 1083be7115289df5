import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Linking, StyleSheet, View } from 'react-native';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { spacing } from '../../theme';
import { LocationField } from '../locations/LocationField';
import { Banner, TextLink } from '../ui';
import { validateLocation } from './profileValidation';

const FAILURE_MESSAGES = {
  denied: 'Location access is off. Type a city or country instead.',
  failed: 'We couldn’t find your location. Type a city or country instead.',
};

/** Give the enclosing FormScrollView `SUGGESTIONS_BOTTOM_OFFSET` as its `bottomOffset`. */
export function ProfileLocationField({ control }: ProfileFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'location', rules: { validate: validateLocation } });
  const { status, requestLocation, cancelRequest } = useDeviceLocation(onChange);

  return (
    <View style={styles.field}>
      <LocationField
        ref={ref}
        label="Where do you want to work?"
        value={value}
        errorMessage={fieldState.error?.message}
        onChange={(location) => {
          cancelRequest();
          onChange(location);
        }}
      />
      {(status === 'denied' || status === 'failed') && (
        <Banner tone="warning" message={FAILURE_MESSAGES[status]} style={styles.banner} />
      )}
      <View style={styles.links}>
        <TextLink
          icon="navigate"
          label="Use my location"
          isSubmitting={status === 'locating'}
          onPress={requestLocation}
        />
        {status === 'denied' && <TextLink label="Open settings" onPress={() => Linking.openSettings()} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  banner: { marginTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
