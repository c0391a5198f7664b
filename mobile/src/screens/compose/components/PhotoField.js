import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { calculateFrameRatio } from '../../../components/PostPhoto';
import { Caption } from '../../../components/Text';
import { selectIsOnline } from '../../../store/connection.slice';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { OptionTile } from './OptionTile';

/** Uncropped, so that the user sees all that the post will publish. */
function PhotoPreview({ photo, isDisabled, onRemove }) {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);

  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          title="Needs connection"
          message="Wait for signal, or remove the photo and your words will send later."
        />
      )}
      <View style={[styles.frame, { aspectRatio: calculateFrameRatio(photo) }]}>
        <Image
          accessible
          accessibilityLabel="Your photo"
          source={photo.uri}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {!isDisabled && (
          <IconButton
            icon="close"
            label="Remove photo"
            variant="header"
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
    </>
  );
}

export function PhotoField({ control, photoPicker, isDisabled }) {
  const styles = useStyles();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const { isPicking, isCameraDenied, openCamera, openGallery, openCameraSettings } = photoPicker;

  function renderContent() {
    if (photo) {
      return <PhotoPreview photo={photo} isDisabled={isDisabled} onRemove={() => onChange(null)} />;
    }
    if (isPicking) {
      return (
        <Column accessible gap="sm" align="center" style={[styles.frame, styles.busyFrame]}>
          <ActivityIndicator />
          <Caption>Getting your photo ready</Caption>
        </Column>
      );
    }
    return (
      <Row gap="sm">
        <OptionTile icon="camera" label="Camera" disabled={isDisabled} onPress={openCamera} />
        <OptionTile icon="image" label="Gallery" disabled={isDisabled} onPress={openGallery} />
      </Row>
    );
  }

  return (
    <Field label="Photo (optional)">
      {isCameraDenied && (
        <Notice
          icon="camera-off-outline"
          title="Camera is off"
          message="Allow it in Settings, or use the gallery."
          action={{ label: 'Settings', onPress: openCameraSettings }}
        />
      )}
      {renderContent()}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  busyFrame: { padding: spacing.lg },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.backdrop,
  },
}));
