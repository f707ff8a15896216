import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardPrompt } from './useDiscardPrompt';

/** Asks before the user leaves the screen (by button, gesture or Android's back) while `isDirty`. */
export function useConfirmDiscard(isDirty: boolean): void {
  const navigation = useNavigation();
  const promptDiscard = useDiscardPrompt();

  usePreventRemove(isDirty, async ({ data }) => {
    if (await promptDiscard()) navigation.dispatch(data.action);
  });
}
