import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

interface StateAction {
  label: string;
  onPress(): void;
}

interface EmptyStateProps {
  /** Artwork, or the name of an icon to show on a disc. */
  picture: IconName | ReactElement;
  title: string;
  message?: string;
  action?: StateAction;
  secondaryAction?: StateAction;
}

export function EmptyState({ picture, title, message, action, secondaryAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof picture === 'string' ? (
        <View style={styles.disc}>
          <Icon name={picture} size={36} color="primary" />
        </View>
      ) : (
        picture
      )}
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  title: { marginTop: spacing.lg, fontSize: 22, lineHeight: 28 },
  message: { maxWidth: 320 },
  action: { minWidth: 190, marginTop: spacing.lg },
}));
