import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import type { LetterSummary } from '@/api/generated/types.gen';
import { Icon, type IconName } from '@/components/Icon';
import { type ColorName, spacing } from '@/theme';

interface TypeIcon {
  name: IconName;
  label: string;
  isShown: boolean;
  color?: ColorName;
}

function listTypeIcons(letter: LetterSummary): TypeIcon[] {
  const { attachmentKinds, elementKinds, recipientKind, sendAt, sentAt, trigger } = letter;
  const wasScheduled = letter.deliveredAt !== null && sendAt !== null && differenceInMinutes(sendAt, sentAt) > 0;
  const icons: TypeIcon[] = [
    { name: 'brush-outline', label: t('mailbox.types.handwriting'), isShown: elementKinds.includes('handwriting') },
    { name: 'image-outline', label: t('mailbox.types.photo'), isShown: elementKinds.includes('photo') },
    { name: 'mic-outline', label: t('mailbox.types.audio'), isShown: elementKinds.includes('audio') },
    { name: 'videocam-outline', label: t('mailbox.types.video'), isShown: elementKinds.includes('video') },
    { name: 'musical-notes-outline', label: t('mailbox.types.music'), isShown: trigger === 'music' },
    { name: 'time-outline', label: t('mailbox.types.scheduled'), isShown: wasScheduled },
    { name: 'link-outline', label: t('mailbox.types.link'), isShown: recipientKind === 'link' },
    { name: 'heart-circle-outline', label: t('mailbox.types.intimate'), isShown: recipientKind === 'intimateAccount' },
    {
      name: 'wallet',
      label: t('mailbox.types.envelope'),
      isShown: attachmentKinds.includes('envelope'),
      color: 'tertiary',
    },
    { name: 'gift-outline', label: t('mailbox.types.gift'), isShown: attachmentKinds.includes('gift') },
    { name: 'print-outline', label: t('mailbox.types.physical'), isShown: attachmentKinds.includes('physical') },
  ];
  return icons.filter((icon) => icon.isShown);
}

export function LetterTypeIcons({ letter }: { letter: LetterSummary }) {
  const icons = listTypeIcons(letter);
  if (icons.length === 0) return null;
  return (
    <View role="img" aria-label={icons.map((icon) => icon.label).join(', ')} style={styles.icons}>
      {icons.map(({ name, color = 'onSurfaceVariant' }) => (
        <Icon key={name} name={name} size={15} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
