/** Returns the last step before a valid draft is sent. It resolves to false to stay in the editor. */
export function useBeforeSend(_draftId: string): () => Promise<boolean> {
  return () => Promise.resolve(true);
}
