import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IntimateAccountDetail, IntimateAccountKind } from '@/api/generated/types.gen';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createAccountRecipient } from '@/features/intimateAccounts/labels';
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const PROMPT_KEYS = ['first', 'second', 'third'] as const;

/** The kind of person that the holder of each kind of account writes to. */
const OWNER_KINDS: Record<IntimateAccountKind, IntimateAccountKind> = {
  futureChild: 'parent',
  child: 'parent',
  parent: 'child',
  partner: 'partner',
  friend: 'friend',
};

export function AddEntrySheet({ account, onClose }: { account: IntimateAccountDetail; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind: recipientKind, id: recipientId, name } = createAccountRecipient(account);
  const promptKind = account.isOwner ? account.kind : OWNER_KINDS[account.kind];
  const notePath = `/intimate-accounts/${account.id}/note`;

  const openRoute = (href: Href) => {
    onClose();
    router.push(href);
  };

  return (
    <BottomSheet title={t('intimate.entry.add')} onClose={onClose}>
      <View>
        <ListRow
          icon="pencil-outline"
          title={t('intimate.entry.note')}
          subtitle={t('intimate.entry.noteHint')}
          onPress={() => openRoute({ pathname: notePath, params: { name } })}
        />
        <ListRow
          icon="image-outline"
          title={t('intimate.entry.photo')}
          subtitle={t('intimate.entry.photoHint')}
          onPress={() => openRoute({ pathname: `/intimate-accounts/${account.id}/photo`, params: { name } })}
        />
        <ListRow
          icon="mail-outline"
          title={t('intimate.entry.letter')}
          subtitle={t('intimate.entry.letterHint')}
          onPress={() =>
            openRoute({ pathname: '/compose', params: { recipientKind, recipientId, recipientName: name } })
          }
        />
        <SectionHeading title={t('intimate.entry.promptsHeading')} />
        {PROMPT_KEYS.map((key) => t(`intimate.prompts.${promptKind}.${key}`)).map((prompt) => (
          <Touchable
            key={prompt}
            onPress={() => openRoute({ pathname: notePath, params: { name, prompt } })}
            style={styles.prompt}
          >
            <Text variant="excerpt" style={styles.promptText}>
              {prompt}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  promptText: { fontFamily: fonts.serifItalic },
}));
