import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoSource } from '../hooks/usePhotoSource';
import { createStylesHook, radius, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Caption } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;

/** Clamps the aspect ratio, which crops a portrait or a panorama to a usable height. */
export function calculateFrameRatio(photoSize) {
  if (!photoSize) return DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(photoSize.width / photoSize.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The thumbnail of a `post` that has a `photoKey`. It opens the photo full screen. */
export function PostPhoto({ post }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const source = usePhotoSource(post, 'thumbnail');
  // A key, not a flag, because a list reuses this component for other posts.
  const [failedPhotoKey, setFailedPhotoKey] = useState(null);
  const frameStyle = [styles.frame, { aspectRatio: calculateFrameRatio(post.photoSize) }];

  if (failedPhotoKey === post.photoKey) {
    return (
      <Touchable
        aria-label="Load the photo again"
        onPress={() => setFailedPhotoKey(null)}
        style={frameStyle}
      >
        <Icon name="image-refresh-outline" size={32} />
        <Caption align="center">Photo not loaded. Tap to try again.</Caption>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={`Open the photo by ${post.author.displayName}`}
      onPress={() => navigation.navigate('Photo', { post })}
      style={frameStyle}
    >
      <Icon name="image-outline" size={32} color="inputBorder" />
      <Image
        testID="post-photo"
        source={source}
        recyclingKey={post.photoKey}
        onError={() => setFailedPhotoKey(post.photoKey)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
