import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { spacing } from '../styles/theme';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 100;

function NoteForm() {
  const { control } = useForm({ defaultValues: { note: '' } });
  return (
    <FormScrollView testID="form">
      <TextField control={control} name="note" label="Note" />
    </FormScrollView>
  );
}

function resizeForm(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 390, FIELD_HEIGHT),
  );
  render(<NoteForm />);
  fireEvent(screen.getByLabelText('Note'), 'focus');
});

it('scrolls to a focused field that no longer fits', () => {
  resizeForm(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 + spacing.md });
});

it('shows the top of a focused field that is taller than the view', () => {
  resizeForm(FIELD_HEIGHT / 2);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP });
});

it('does not scroll while the focused field is visible', () => {
  resizeForm(600);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
