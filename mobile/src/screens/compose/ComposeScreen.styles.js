import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  textInput: { minHeight: 132, textAlignVertical: 'top' },
});
