import { router } from 'expo-router';
import { useEffect } from 'react';

/**
 * Replaces a form's screen with the post that it created. Call it after `useConfirmDiscard`: navigating from an
 * effect lets that hook lift its guard first.
 */
export function useReplaceWithPost(postId: string | undefined): void {
  useEffect(() => {
    if (postId) router.replace(`/posts/${postId}`);
  }, [postId]);
}
