import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatSendTime } from '@/features/composer/schedule';
import { discardDraft } from '@/features/drafts/draftThunks';
import { getTextExcerpt, removeBlankText } from '@/features/drafts/elements';
import { hasUnsyncedChanges, type LocalDraft } from '@/features/drafts/localDraft';
import { getRecipientName } from '@/features/drafts/recipientName';
import { StampImage } from '@/features/stationery/StampImage';
import { useAppDispatch } from '@/hooks/useAppStore';
import { formatListDate } from '@/i18n/format';
import { type ColorName, createThemedStyles, spacing } from '@/theme';

const MAX_EXCERPT_CHARACTERS = 120;

export function DraftListRow({ draft, now }: { draft: LocalDraft; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { recipient, elements, stamp, sendAt } = draft.content;
  const title = recipient ? getRecipientName(recipient) : t('drafts.noRecipient');
  const text = getTextExcerpt(elements, MAX_EXCERPT_CHARACTERS);
  const kindNames = new Set(removeBlankText(elements).map(({ kind }) => t(`composer.kinds.${kind}`)));

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: t('drafts.deleteTitle'),
      message: t('drafts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(discardDraft(draft.id));
  };

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => router.push({ pathname: '/compose', params: { draftId: draft.id } })}
        style={styles.content}
      >
        <StampImage stamp={stamp} width={44} />
        <View style={styles.labels}>
          <View style={styles.heading}>
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {formatListDate(draft.updatedAt, now)}
            </Text>
          </View>
          <Text variant="excerpt" color={text ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={2}>
            {text || [...kindNames].join(' · ') || t('drafts.noText')}
          </Text>
          <View style={styles.notes}>
            {draft.isPaymentNeeded && <Note icon="card-outline" label={t('drafts.paymentNeeded')} color="error" />}
            {draft.isUndeliverable && (
              <Note icon="arrow-undo-outline" label={t('drafts.undeliverable')} color="error" />
            )}
            {draft.isConflictCopy && <Note icon="copy-outline" label={t('drafts.conflictCopy')} color="primary" />}
            {sendAt && <Note icon="time-outline" label={formatSendTime(sendAt, now)} />}
            {hasUnsyncedChanges(draft) && <Note icon="phone-portrait-outline" label={t('drafts.onThisPhone')} />}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color="onSurfaceVariant"
        label={t('drafts.deleteLabel', { title })}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}

function Note({ icon, label, color = 'onSurfaceVariant' }: { icon: IconName; label: string; color?: ColorName }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  content: { flex: 1, flexDirection: 'row', gap: 14, paddingVertical: spacing.lg },
  labels: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexShrink: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
}));
