import { SIGN_IN_CODE_LENGTH } from '@trofare/common/limits.js';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStylesHook, radius } from '../../../styles/theme';

function validateCode(code) {
  return code.length === SIGN_IN_CODE_LENGTH || `Enter all ${SIGN_IN_CODE_LENGTH} digits`;
}

/** One invisible input lies over the boxes, so that typing, pasting and autofill all work. */
export function CodeField({ control, onSubmitEditing }) {
  const styles = useStyles();
  const {
    field: { value: code, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code', rules: { validate: validateCode } });

  return (
    <Field errorMessage={error?.message}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.nextBox,
                error && styles.invalidBox,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Sign-in code"
          value={code}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          onSubmitEditing={onSubmitEditing}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  nextBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is under 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));
