import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useSavedCommute } from '../../../hooks/useSavedCommute';
import { useSignInGuard } from '../../../hooks/useSignInGuard';
import { spacing } from '../../../styles/theme';

// On a narrower screen, the two labels fit on one line each only without the icon.
const MIN_ICON_SCREEN_WIDTH = 360;

export function RouteActions({ routeId }) {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const { width, fontScale } = useWindowDimensions();
  const { savedRouteId, isSaving, saveCommute, confirmCommuteRemoval } = useSavedCommute();

  const { icon, ...commuteButtonProps } =
    savedRouteId === routeId
      ? { icon: 'bookmark', label: 'My commute', onPress: confirmCommuteRemoval }
      : {
          icon: 'bookmark-outline',
          label: 'Save as my commute',
          onPress: () => runSignedIn('save your commute', () => saveCommute(routeId)),
        };

  return (
    <Row gap="sm">
      <Button
        {...commuteButtonProps}
        icon={width / fontScale >= MIN_ICON_SCREEN_WIDTH ? icon : null}
        variant="tonal"
        isLoading={isSaving}
        style={styles.button}
      />
      <Button
        label="Report fare"
        onPress={() =>
          runSignedIn('report this fare', () => navigation.navigate('ReportFare', { routeId }))
        }
        style={[styles.button, styles.reportButton]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  reportButton: { minWidth: 106 },
});
