import { useRef } from 'react';
import { Modal } from 'react-native';
import { ListScreen } from './ListScreen';
import { SearchField } from './SearchField';

// Android opens no keyboard until the modal's window has the focus, which is after `onShow`.
const FOCUS_DELAY_MS = 150;

/**
 * A searchable list that covers the current screen until `onClose`. `searchProps` is for its
 * SearchField, and the other props are ListScreen's.
 */
export function PickerModal({ searchProps, onClose, ...listScreenProps }) {
  const inputRef = useRef(null);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS)}
      onRequestClose={onClose}
    >
      <ListScreen
        {...listScreenProps}
        headerContent={<SearchField ref={inputRef} {...searchProps} />}
        onBack={onClose}
      />
    </Modal>
  );
}
