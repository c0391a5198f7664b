import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { DialogContext } from '../hooks/useDialog';
import { Button } from './Button';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}) {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(onConfirm)}
      />
      <Button label={cancelLabel} variant="tonal" onPress={() => onClose()} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => onClose()}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

function Menu({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={() => onClose()}>
      <Column>
        {actions.map(({ icon, label, isDestructive, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            tone={isDestructive ? 'danger' : 'primary'}
            title={label}
            trailing={null}
            onPress={() => onClose(onPress)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** Wraps each screen, because on iOS a modal screen covers anything that is drawn at the root. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);

  const dialogActions = useMemo(() => {
    function showDialog(Component, props) {
      Keyboard.dismiss();
      setDialog({ Component, props });
    }
    return {
      showConfirmation: (props) => showDialog(Confirmation, props),
      showMenu: (props) => showDialog(Menu, props),
    };
  }, []);

  function closeDialog(runAction) {
    setDialog(null);
    runAction?.();
  }

  // Back belongs to any screen that opens over this one.
  useFocusEffect(
    useCallback(() => {
      if (!dialog) return undefined;

      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setDialog(null);
        return true;
      });
      return () => subscription.remove();
    }, [dialog]),
  );

  return (
    <DialogContext value={dialogActions}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.screen}>
        {children}
      </View>
      {dialog && <dialog.Component {...dialog.props} onClose={closeDialog} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
