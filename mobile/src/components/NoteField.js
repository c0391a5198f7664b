import { MAX_NOTE_LENGTH } from '@trofare/common/limits.js';
import { useLargeText } from '../hooks/useLargeText';
import { TextField } from './TextField';

/** The optional `note` of a report. A placeholder cannot wrap, so large text gets a label above. */
export function NoteField(props) {
  const isLargeText = useLargeText();

  return (
    <TextField
      name="note"
      label="Add a note (optional)"
      isLabelInline={!isLargeText}
      characterLimit={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
