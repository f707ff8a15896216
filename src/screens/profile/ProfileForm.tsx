import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { MAX_NICKNAME_CHARACTERS } from '@/api/generated/limits';
import type { Profile } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useUploadPhoto } from '@/features/media/useUploadPhoto';
import { useUpdateProfile } from '@/features/profile/queries';
import type { MediaSource } from '@/services/mediaPicker';
import { spacing } from '@/theme';

import { AvatarPicker } from './AvatarPicker';

const profileSchema = z.object({
  nickname: createTextSchema(MAX_NICKNAME_CHARACTERS),
  avatar: z.object({ avatarMediaKey: z.string().nullable(), avatarColorIndex: z.number() }),
});

interface ProfileFormProps {
  profile: Profile;
  header?: ReactNode;
  submitLabel: string;
  onDirtyChange?(isDirty: boolean): void;
  onSaved?(): void;
}

export function ProfileForm({ profile, header, submitLabel, onDirtyChange, onSaved }: ProfileFormProps) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const { uploadPhoto, isUploading } = useUploadPhoto();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      nickname: profile.nickname,
      avatar: { avatarMediaKey: profile.avatarMediaKey, avatarColorIndex: profile.avatarColorIndex },
    },
  });
  const [nickname, avatar] = useWatch({ control, name: ['nickname', 'avatar'] });
  const { isDirty } = formState;

  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  async function pickPhoto(source: MediaSource) {
    const photo = await uploadPhoto(source);
    if (photo) setValue('avatar', { ...avatar, avatarMediaKey: photo.key }, { shouldDirty: true });
  }

  const submitForm = handleSubmit((values) =>
    updateProfile.mutate({ body: { nickname: values.nickname, ...values.avatar } }, { onSuccess: onSaved }),
  );

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        {header}
        <AvatarPicker
          nickname={nickname}
          avatar={avatar}
          isUploading={isUploading}
          onPickPhoto={pickPhoto}
          onChange={(value) => setValue('avatar', value, { shouldDirty: true })}
        />
        <FormTextField
          control={control}
          name="nickname"
          label={t('profile.nickname')}
          hint={t('profile.nicknameHint')}
          characterLimit={MAX_NICKNAME_CHARACTERS}
          autoComplete="nickname"
          returnKeyType="done"
          onSubmitEditing={() => !isUploading && !updateProfile.isPending && void submitForm()}
        />
      </ScrollBody>
      <BottomBar>
        <Button label={submitLabel} isLoading={updateProfile.isPending} isDisabled={isUploading} onPress={submitForm} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.gutter } });
