import { useTranslation } from 'react-i18next';

import { MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import type { RoomDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { useRenameRoom } from '@/features/rooms/queries';

import { useRoomNameForm } from './roomForm';

export function RenameRoomSheet({ room, onClose }: { room: RoomDetail; onClose(): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useRoomNameForm(room.name);
  const renameRoom = useRenameRoom();
  const submitForm = handleSubmit((body) =>
    renameRoom.mutate({ path: { room_id: room.id }, body }, { onSuccess: onClose }),
  );

  return (
    <BottomSheet
      title={t('rooms.rename')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={renameRoom.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('rooms.name')}
        characterLimit={MAX_TITLE_CHARACTERS}
        returnKeyType="done"
        onSubmitEditing={() => !renameRoom.isPending && void submitForm()}
      />
    </BottomSheet>
  );
}
