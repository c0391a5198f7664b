import { MAX_NAME_LENGTH } from '@trofare/common/limits.js';
import { TextInput } from 'react-native';
import { createStylesHook, radius, sizes, spacing, typography, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export function SearchField({ ref, label, value, onChangeText }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row gap="sm" style={styles.frame}>
      <Icon name="magnify" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { paddingLeft: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.card },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
  },
}));
