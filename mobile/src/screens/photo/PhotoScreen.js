import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { formatReportAge } from '@trofare/common/format.js';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Caption, Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useTheme } from '../../styles/theme';
import { useStyles } from './PhotoScreen.styles';

const MAX_ZOOM_SCALE = 3;

/** Takes `{ post }`. The cached thumbnail shows until the full photo covers it. */
export function PhotoScreen({ navigation, route }) {
  const { post } = route.params;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const thumbnailSource = usePhotoSource(post, 'thumbnail');
  const fullSource = usePhotoSource(post, 'full');
  const [loadStatus, setLoadStatus] = useState('loading');

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap="xs" style={styles.topBar}>
        <IconButton icon="close" label="Close" variant="header" onPress={navigation.goBack} />
        <Column accessible isFlexible>
          <Text variant="bodyStrong" color="white" numberOfLines={1}>
            {post.author.displayName}
          </Text>
          <Caption color="silver">{formatReportAge(post.createdAt, now)}</Caption>
        </Column>
        {loadStatus === 'loading' && (
          <ActivityIndicator aria-label="Loading the full photo" color={colors.white} />
        )}
      </Row>
      <ReactNativeZoomableView
        minZoom={1}
        maxZoom={MAX_ZOOM_SCALE}
        zoomStep={MAX_ZOOM_SCALE - 1}
        visualTouchFeedbackEnabled={false}
        disablePanOnInitialZoom
      >
        <Image source={thumbnailSource} contentFit="contain" style={StyleSheet.absoluteFill} />
        {loadStatus !== 'failed' && (
          <Image
            accessible
            accessibilityLabel={`Photo by ${post.author.displayName}`}
            source={fullSource}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setLoadStatus('loaded')}
            onError={() => setLoadStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ReactNativeZoomableView>
      <Column gap="md" style={styles.bottomBar}>
        {loadStatus === 'failed' && (
          <Notice
            icon="image-off-outline"
            title="Could not load the full photo"
            action={{ label: 'Try again', onPress: () => setLoadStatus('loading') }}
          />
        )}
        {post.text ? (
          <Text color="white" numberOfLines={3}>
            {post.text}
          </Text>
        ) : null}
      </Column>
    </View>
  );
}
