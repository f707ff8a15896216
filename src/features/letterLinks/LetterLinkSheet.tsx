import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LetterLinkStatus } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useCopyText } from '@/components/feedback/useCopyText';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useCreateLetterLink, useLetterLink, useRevokeLetterLink } from './queries';

interface LetterLinkSheetProps {
  letterId: string;
  /** The writer creates and shares the link. The recipient can only take it down. */
  isWriter: boolean;
  onClose(): void;
}

function getExplanationKey({ isActive, isTakenDown }: LetterLinkStatus, isWriter: boolean) {
  if (isTakenDown) return 'takenDown';
  if (isWriter) return 'forWriter';
  return isActive ? 'forRecipient' : 'none';
}

export function LetterLinkSheet({ letterId, isWriter, onClose }: LetterLinkSheetProps) {
  const { t } = useTranslation();
  const query = useLetterLink(letterId);
  const link = query.data;
  return (
    <BottomSheet
      title={t('sharing.link.title')}
      onClose={onClose}
      footer={link && <LinkActions letterId={letterId} link={link} isWriter={isWriter} />}
    >
      {link ? (
        <Text color="onSurfaceVariant">{t(`sharing.link.explanations.${getExplanationKey(link, isWriter)}`)}</Text>
      ) : (
        <QueryFallback query={query} />
      )}
      {link?.url && <LinkAddress url={link.url} />}
    </BottomSheet>
  );
}

function LinkAddress({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <>
      <QrCode value={url} size={132} />
      <View style={styles.address}>
        <Text variant="caption" selectable style={styles.url}>
          {url}
        </Text>
        <IconButton
          icon="copy-outline"
          size={20}
          color="primary"
          label={t('common.copy')}
          onPress={() => copyText(url)}
        />
      </View>
    </>
  );
}

function LinkActions({ letterId, link, isWriter }: { letterId: string; link: LetterLinkStatus; isWriter: boolean }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { shareText } = useDeviceAdapters();
  const createLink = useCreateLetterLink();
  const revokeLink = useRevokeLetterLink();
  const path = { letter_id: letterId };
  const { url } = link;

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('sharing.link.revokeTitle'),
      message: t(isWriter ? 'sharing.link.revokeMessage' : 'sharing.link.takeDownMessage'),
      confirmLabel: t('sharing.link.confirmRevoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeLink.mutate({ path });
  }

  return (
    <>
      {isWriter && !link.isActive && !link.isTakenDown && (
        <Button
          icon="link-outline"
          label={t('sharing.link.create')}
          isLoading={createLink.isPending}
          onPress={() => createLink.mutate({ path })}
        />
      )}
      {url && (
        <Button
          icon="share-outline"
          label={t('sharing.link.share')}
          onPress={() => shareText(t('sharing.link.message', { url }))}
        />
      )}
      {link.isActive && (
        <Button
          variant="destructiveText"
          label={t('sharing.link.revoke')}
          isLoading={revokeLink.isPending}
          onPress={confirmRevocation}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  url: { flex: 1 },
}));
