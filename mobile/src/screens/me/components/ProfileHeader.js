import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getInitial } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../hooks/useLargeText';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { insertWordBreaks, isLongName } from '../../../utils/display-names';
import { LEVEL_APPEARANCES } from '../../../utils/labels';

const AVATAR_SIZE = 64;

export function ProfileHeader({ user: { displayName, level } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useLargeText();

  return (
    <Row style={styles.header}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="onHeader" allowFontScaling={false}>
            {getInitial(displayName)}
          </Text>
        </View>
      )}
      <Column isFlexible gap="xs">
        <Text
          role="heading"
          variant={isLongName(displayName) ? 'section' : 'heading'}
          color="onHeader"
        >
          {insertWordBreaks(displayName)}
        </Text>
        <Row accessible aria-label={`Level: ${LEVEL_APPEARANCES[level].label}`}>
          <Badge tone="accent" {...LEVEL_APPEARANCES[level]} />
        </Row>
      </Column>
      <IconButton
        icon="pencil"
        label="Change nickname"
        variant="headerFilled"
        onPress={() => navigation.navigate('EditNickname', { displayName })}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingTop: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onHeader,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
}));
