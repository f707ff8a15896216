import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Gives equal requests the same id, so that a retry after a lost response cannot act twice. */
export function useIdempotencyKey() {
  const lastRequest = useRef<{ json: string; id: string }>(null);
  return {
    getId(request: unknown): string {
      const json = JSON.stringify(request);
      if (lastRequest.current?.json !== json) lastRequest.current = { json, id: randomUUID() };
      return lastRequest.current.id;
    },
    resetId(): void {
      lastRequest.current = null;
    },
  };
}
