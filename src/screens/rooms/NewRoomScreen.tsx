import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ROOM_MEMBERS, MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { SectionHeading } from '@/components/SectionHeading';
import { useCreateRoom } from '@/features/rooms/queries';

import { FriendChecklist } from './FriendChecklist';
import { useRoomNameForm } from './roomForm';

export function NewRoomScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useRoomNameForm();
  const [friendIds, setFriendIds] = useState<string[]>([]);
  const { mutate: createRoom, data: createdRoom, isPending, isSuccess } = useCreateRoom();
  const isOverLimit = friendIds.length >= MAX_ROOM_MEMBERS;

  useFormExit({
    isDirty: formState.isDirty || friendIds.length > 0,
    isSaved: isSuccess,
    nextPath: createdRoom && `/rooms/${createdRoom.id}`,
  });

  return (
    <Screen>
      <TopBar title={t('rooms.create')} />
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label={t('rooms.name')}
          placeholder={t('rooms.namePlaceholder')}
          characterLimit={MAX_TITLE_CHARACTERS}
          returnKeyType="done"
        />
        <SectionHeading title={t('rooms.addFriends')} />
        <FriendChecklist selectedIds={friendIds} onChange={setFriendIds} />
      </ScrollBody>
      <BottomBar>
        {isOverLimit && <FieldMessage error={t('errors.room_full', { limit: MAX_ROOM_MEMBERS })} />}
        <Button
          label={t('rooms.createAction')}
          isLoading={isPending}
          isDisabled={isOverLimit}
          onPress={handleSubmit(({ name }) => createRoom({ body: { name, friendIds } }))}
        />
      </BottomBar>
    </Screen>
  );
}
