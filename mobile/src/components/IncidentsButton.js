import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@trofare/common/format.js';
import { useIncidents } from '../hooks/useIncidents';
import { useNow } from '../hooks/useNow';
import { createStylesHook, radius, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function IncidentsButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { incidents } = useIncidents(useNow());
  const hasIncidents = incidents.length > 0;
  const label = hasIncidents ? formatCount(incidents.length, 'incident') : 'Incidents';

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Incidents')}
      style={styles.button}
    >
      <Icon name="alert" size={18} color={hasIncidents ? 'gold' : 'onHeader'} />
      <Text variant="captionStrong" color="onHeader">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
}));
