import { Text } from '@/components/Text';

/** The line below a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ hint, error }: { hint?: string; error?: string }) {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'error' : 'onSurfaceVariant'}>
      {error || hint}
    </Text>
  );
}
