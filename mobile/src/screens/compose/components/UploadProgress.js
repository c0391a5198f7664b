import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radius, spacing } from '../../../styles/theme';

/** `progress` is the fraction sent, from 0 to 1. */
export function UploadProgress({ progress, onStop }) {
  return (
    <Row gap="lg">
      <Column accessible isFlexible gap="sm">
        <Text variant="label">{`Sending photo: ${Math.round(progress * 100)}%`}</Text>
        <View aria-hidden>
          <ProgressBar progress={progress} style={styles.bar} />
        </View>
      </Column>
      <Button label="Stop" variant="tonal" onPress={onStop} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radius.pill } });
