import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaseSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { formatNumber, formatRelativeTime } from '@/i18n/format';
import { createThemedStyles, radii, spacing } from '@/theme';

function getStatus({ state, targetType, isAutoHidden, suspensionReason }: CaseSummary) {
  if (suspensionReason) return 'suspended';
  if (state === 'open') return isAutoHidden ? 'hidden' : null;
  if (targetType === 'user') return 'reviewed';
  return state === 'actioned' ? 'removed' : 'kept';
}

interface CaseRowProps {
  moderationCase: CaseSummary;
  now: Date;
  children: ReactNode;
}

export function CaseRow({ moderationCase, now, children }: CaseRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, targetType, author, state, reportedText, reporterCount, reasons, updatedAt } = moderationCase;
  const status = getStatus(moderationCase);
  const isSevere = status !== 'kept' && status !== 'reviewed';
  const hasLetter = (targetType === 'post' || targetType === 'letter') && state !== 'dismissed';

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="overline" color="onSurfaceVariant" style={styles.fill}>
          {t(`moderation.targetTypes.${targetType}`)} · {t('moderation.reportCount', { count: reporterCount })}
        </Text>
        {status && (
          <Text
            variant="tabLabel"
            color={isSevere ? 'tertiary' : 'primary'}
            style={[styles.badge, isSevere && styles.severeBadge]}
          >
            {t(`moderation.statuses.${status}`)}
          </Text>
        )}
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          {author && <UserAvatar user={author} size={targetType === 'user' ? 48 : 24} />}
          <Text variant="caption" color="onSurfaceVariant" style={styles.fill}>
            <Text variant="control">{author ? getDisplayName(author) : t('moderation.anonymous')}</Text> ·{' '}
            {formatRelativeTime(updatedAt, now)}
          </Text>
        </View>
        {targetType !== 'user' && reportedText ? <Text variant="excerpt">{reportedText}</Text> : null}
        {hasLetter && (
          <Button
            label={t('moderation.readLetter')}
            variant="text"
            isCompact
            onPress={() => router.push(`/moderation/cases/${id}`)}
            style={styles.letterLink}
          />
        )}
      </View>
      {reasons.map(({ reason, reportCount, details }) => (
        <View key={reason}>
          <View style={styles.line}>
            <Text variant="control" style={styles.fill}>
              {t(`moderation.reasons.${reason}`)}
            </Text>
            <Text variant="control" color="onSurfaceVariant">
              {formatNumber(reportCount)}
            </Text>
          </View>
          {details.map((text, index) => (
            <Text key={index} variant="caption" color="onSurfaceVariant">
              “{text}”
            </Text>
          ))}
        </View>
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  severeBadge: { backgroundColor: colors.tertiaryContainer },
  content: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.paper,
    backgroundColor: colors.surface,
  },
  letterLink: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
