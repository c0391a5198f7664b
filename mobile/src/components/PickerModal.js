import { Modal } from 'react-native';
import { ListScreen } from './ListScreen';

/** A list that covers the current screen until `onClose`. It takes ListScreen's props. */
export function PickerModal({ onClose, ...listScreenProps }) {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ListScreen {...listScreenProps} onBack={onClose} />
    </Modal>
  );
}
