/** Maps an Expo permission response to `granted`, `requestable` or `blocked` ("don't ask again"). */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
