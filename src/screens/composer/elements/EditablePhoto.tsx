import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { MAX_CAPTION_CHARACTERS } from '@/api/generated/limits';
import type { MediaInfo, PhotoElement } from '@/api/generated/types.gen';
import { PhotoFrame } from '@/components/artwork/PhotoFrame';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { updateElements } from '@/features/drafts/draftThunks';
import { MediaImage } from '@/features/media/MediaImage';
import { useAppDispatch } from '@/hooks/useAppStore';
import { spacing } from '@/theme';

const captionSchema = z.object({ caption: createTextSchema(MAX_CAPTION_CHARACTERS, { isRequired: false }) });

const GRID_ASPECT_RATIO = 1.08;
const MIN_ASPECT_RATIO = 1;

interface EditablePhotoProps {
  draftId: string;
  element: PhotoElement;
  /** Gives the photo its own proportions. Without it, the photo is cropped to a grid cell. */
  media?: MediaInfo;
}

export function EditablePhoto({ draftId, element, media }: EditablePhotoProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const { id, caption, mediaKey } = element;
  const aspectRatio =
    media?.width && media.height ? Math.max(MIN_ASPECT_RATIO, media.width / media.height) : GRID_ASPECT_RATIO;

  const saveCaption = (newCaption: string) => {
    const photo = { ...element, caption: newCaption };
    dispatch(updateElements(draftId, (elements) => elements.map((other) => (other.id === id ? photo : other))));
    setIsEditing(false);
  };

  return (
    <>
      <Touchable
        aria-label={caption ? t('composer.caption.edit', { caption }) : t('composer.caption.add')}
        onPress={() => setIsEditing(true)}
      >
        <PhotoFrame caption={caption}>
          <MediaImage mediaKey={mediaKey} variant="full" style={{ aspectRatio }} />
          {!caption && (
            <Text variant="script" color="onSurfaceVariant" align="center" style={styles.hint}>
              {t('composer.caption.add')}
            </Text>
          )}
        </PhotoFrame>
      </Touchable>
      {isEditing && (
        <BottomSheet title={t('composer.caption.title')} onClose={() => setIsEditing(false)}>
          <CaptionForm caption={caption} onSave={saveCaption} />
        </BottomSheet>
      )}
    </>
  );
}

function CaptionForm({ caption, onSave }: { caption: string; onSave(caption: string): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(captionSchema), defaultValues: { caption } });
  const submitForm = handleSubmit((values) => onSave(values.caption));
  return (
    <>
      <FormTextField
        control={control}
        name="caption"
        label={t('composer.caption.title')}
        isLabelHidden
        characterLimit={MAX_CAPTION_CHARACTERS}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.xs, fontSize: 18, lineHeight: 26 } });
