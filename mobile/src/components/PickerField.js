import { createStylesHook, radius, sizes, spacing } from '../styles/theme';
import { joinSpokenLabel } from '../utils/descriptions';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a TextField, and opens a picker. It shows `placeholder` while `valueText` is empty. */
export function PickerField({ label, icon, valueText, placeholder, errorMessage, onPress }) {
  const styles = useStyles();
  const text = valueText || placeholder;

  return (
    <Field label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={joinSpokenLabel(label, text)}
        onPress={onPress}
        style={[styles.frame, Boolean(errorMessage) && styles.invalid]}
      >
        {icon ? <Icon name={icon} size={20} /> : null}
        <Text variant="input" color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1, paddingVertical: spacing.md },
}));
