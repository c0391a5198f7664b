import { countCharacters } from '@trofare/common/limits.js';
import { use, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { createStylesHook, radius, sizes, spacing, typography, useTheme } from '../styles/theme';
import { Field } from './Field';
import { FocusedFieldContext } from './FormScrollView';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption } from './Text';

/**
 * A text input of a react-hook-form form. `validate(text)` returns true or the error to show.
 * `characterLimit` adds a counter and its rule. `isLabelInline` shows the label as the placeholder.
 */
export function TextField({
  control,
  name,
  label,
  isLabelInline,
  icon,
  validate,
  characterLimit,
  multiline,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef(null);
  const setFocusedField = use(FocusedFieldContext);

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    setFocusedField(hasFocus ? frameRef.current : null);
  }

  function validateText(text) {
    if (countCharacters(text.trim()) > characterLimit) {
      return `Use at most ${characterLimit} characters`;
    }
    return validate ? validate(text) : true;
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });
  const characterCount = countCharacters(value.trim());

  return (
    <Field label={isLabelInline ? null : label} errorMessage={error?.message}>
      <Row
        ref={frameRef}
        gap="sm"
        style={[
          styles.frame,
          multiline && styles.multilineFrame,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon ? <Icon name={icon} size={20} /> : null}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          multiline={multiline}
          style={[styles.input, multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {characterLimit ? (
          <Caption
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            style={multiline ? styles.multilineCounter : styles.counter}
          >
            {`${characterCount}/${characterLimit}`}
          </Caption>
        ) : null}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  counter: { alignSelf: 'flex-end', paddingVertical: 17 },
  multilineFrame: { flexWrap: 'wrap' },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  multilineCounter: { width: '100%', paddingBottom: spacing.sm, textAlign: 'right' },
}));
