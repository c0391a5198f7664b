import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { joinSpokenLabel } from '../utils/descriptions';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** A ListRow that is one switch: a press anywhere on it calls `onChange(!value)`. */
export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={joinSpokenLabel(title, subtitle)}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={styles.content}>
        <ListRow
          icon={icon}
          title={title}
          subtitle={subtitle}
          trailing={<Switch value={value} />}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
