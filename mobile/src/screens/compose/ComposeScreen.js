import { MAX_POST_LENGTH } from '@trofare/common/limits.js';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { PostPhoto } from '../../components/PostPhoto';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useScreenForm } from '../../hooks/useScreenForm';
import { PhotoField } from './components/PhotoField';
import { TagField } from './components/TagField';
import { UploadProgress } from './components/UploadProgress';
import { usePhotoPicker } from './hooks/usePhotoPicker';
import { usePhotoUpload } from './hooks/usePhotoUpload';
import { usePostSubmission } from './hooks/usePostSubmission';

/** Takes no params to write a post, `{ draft }` to continue one, or `{ post }` to edit one. */
export function ComposeScreen({ navigation, route }) {
  const { post, draft } = route.params ?? {};
  const photoUpload = usePhotoUpload();
  const { form, submitForm, isSubmitting } = useScreenForm({
    defaultValues: {
      text: post?.text ?? '',
      photo: null,
      tagIds: { stationId: post?.stationId ?? null, routeId: post?.routeId ?? null },
    },
    saveValues: usePostSubmission(post?.id, photoUpload),
  });

  const photoPicker = usePhotoPicker(form);

  // The draft counts as a change, so leaving the screen asks before it is discarded.
  useEffect(() => {
    if (draft) form.reset(draft, { keepDefaultValues: true });
  }, [draft, form]);

  function validateText(text) {
    const hasContent = Boolean(text.trim() || post?.photoKey || form.getValues('photo'));
    return hasContent || (post ? 'Write something' : 'Write something or add a photo');
  }

  const footer = photoUpload.isUploading ? (
    <UploadProgress progress={photoUpload.progress} onStop={photoUpload.abortUpload} />
  ) : (
    <Button
      label={post ? 'Save changes' : 'Post'}
      isLoading={isSubmitting || photoPicker.isPicking}
      onPress={submitForm}
    />
  );

  return (
    <Screen
      isOverlapped
      title={post ? 'Edit post' : 'New post'}
      subtitle="Everyone can see it, with your nickname"
      onBack={navigation.goBack}
      footer={footer}
    >
      <Card>
        <Column gap="lg">
          <TextField
            control={form.control}
            name="text"
            label="Your post"
            placeholder="How is the road today?"
            characterLimit={MAX_POST_LENGTH}
            validate={validateText}
            readOnly={isSubmitting}
            multiline
          />
          {post?.photoKey ? <PostPhoto post={post} /> : null}
          {!post && (
            <PhotoField
              control={form.control}
              photoPicker={photoPicker}
              isDisabled={isSubmitting}
            />
          )}
          <TagField control={form.control} isDisabled={isSubmitting} />
        </Column>
      </Card>
    </Screen>
  );
}
