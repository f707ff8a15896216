import { router } from 'expo-router';

export function openAuthor(authorId: string): void {
  router.push(`/authors/${authorId}`);
}

export function composeOpenLetter(): void {
  router.push({ pathname: '/compose', params: { recipientKind: 'open' } });
}
