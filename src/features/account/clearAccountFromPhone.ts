import { clearLocalDrafts } from '@/features/drafts/draftThunks';
import { clearAccountStorage } from '@/features/session/accountStorage';
import { expireSession } from '@/features/session/sessionThunks';
import type { AppThunk } from '@/store';

/** Ends the session and deletes everything that this phone holds for `userId`. */
export const clearAccountFromPhone =
  (userId: string): AppThunk =>
  async (dispatch, _getState, { adapters }) => {
    await dispatch(expireSession());
    await dispatch(clearLocalDrafts(userId));
    await clearAccountStorage(userId);
    await adapters.notifications.scheduleReminders([]);
    await adapters.notifications.dismissAll();
  };
