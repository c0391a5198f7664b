import { MAX_NAME_LENGTH } from '@trofare/common/limits.js';
import { TextField } from '../../../components/TextField';

/** A TextField for a place name, which the keyboard must not correct. */
export function NameField(props) {
  return (
    <TextField autoCapitalize="words" autoCorrect={false} maxLength={MAX_NAME_LENGTH} {...props} />
  );
}
