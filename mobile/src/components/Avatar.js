import { IconCircle } from './IconCircle';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'success', 'severe', 'warning', 'danger'];

export function getInitial(displayName) {
  return Array.from(displayName)[0].toUpperCase();
}

/** The same nickname always gets the same tone. */
function getAvatarTone(displayName) {
  const checksum = Array.from(displayName).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export function Avatar({ displayName }) {
  const tone = getAvatarTone(displayName);
  return (
    <IconCircle tone={tone}>
      <Text variant="section" tone={tone} allowFontScaling={false}>
        {getInitial(displayName)}
      </Text>
    </IconCircle>
  );
}
