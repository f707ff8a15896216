import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import { createTextSchema } from '@/components/form/textSchema';

const roomNameSchema = z.object({ name: createTextSchema(MAX_TITLE_CHARACTERS) });

export function useRoomNameForm(name = '') {
  return useForm({ resolver: zodResolver(roomNameSchema), defaultValues: { name } });
}
