import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { z } from 'zod';

import { MAX_CAPTION_CHARACTERS } from '@/api/generated/limits';
import { PhotoFrame } from '@/components/artwork/PhotoFrame';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MediaImage } from '@/features/media/MediaImage';
import { MediaSourceSheet } from '@/features/media/MediaSourceSheet';
import { useUploadPhoto } from '@/features/media/useUploadPhoto';
import type { MediaSource } from '@/services/mediaPicker';
import { createThemedStyles, spacing, useAppTheme } from '@/theme';

import { EntryFormLayout } from './EntryFormLayout';

const photoSchema = z.object({
  kind: z.literal('photo'),
  mediaKey: z.string().min(1, { error: () => translate('intimate.entry.photoRequired') }),
  text: createTextSchema(MAX_CAPTION_CHARACTERS, { isRequired: false }),
});

export function NewPhotoScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { name } = useLocalSearchParams<{ name: string }>();
  const { uploadPhoto, isUploading } = useUploadPhoto();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(photoSchema),
    defaultValues: { kind: 'photo' as const, mediaKey: '', text: '' },
  });
  const [mediaKey, caption] = useWatch({ control, name: ['mediaKey', 'text'] });

  const choosePhoto = async (source: MediaSource) => {
    const photo = await uploadPhoto(source);
    if (photo) setValue('mediaKey', photo.key, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <EntryFormLayout
      title={t('intimate.entry.photoTitle', { name })}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('intimate.entry.caption')}
        characterLimit={MAX_CAPTION_CHARACTERS}
        returnKeyType="done"
      />
      <Touchable
        aria-label={mediaKey ? t('intimate.entry.changePhoto') : t('intimate.entry.choosePhoto')}
        aria-busy={isUploading}
        disabled={isUploading}
        onPress={() => setIsChoosingSource(true)}
      >
        <PhotoFrame caption={caption} tiltDegrees={-1}>
          {mediaKey && !isUploading ? (
            <MediaImage mediaKey={mediaKey} variant="thumbnail" contentFit="contain" style={styles.photo} />
          ) : (
            <View style={[styles.photo, styles.placeholder]}>
              {isUploading ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <Icon name="image-outline" size={36} color="primary" />
              )}
              <Text variant="button" color="primary">
                {isUploading ? t('intimate.entry.uploading') : t('intimate.entry.choosePhoto')}
              </Text>
            </View>
          )}
        </PhotoFrame>
      </Touchable>
      <FieldMessage error={formState.errors.mediaKey?.message} />
      {isChoosingSource && (
        <MediaSourceSheet kind="photo" onSelect={choosePhoto} onClose={() => setIsChoosingSource(false)} />
      )}
    </EntryFormLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { aspectRatio: 4 / 3 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
