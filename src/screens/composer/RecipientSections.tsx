import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/form/ChoiceRow';
import { SectionHeading } from '@/components/SectionHeading';
import type { RecipientSectionProps } from '@/features/composer/recipientSection';
import { PostalRecipientRow } from '@/features/goods/PostalRecipientRow';
import { AccountChoices } from '@/features/intimateAccounts/AccountChoices';

import { FriendRecipients } from './FriendRecipients';

export function RecipientSections(props: RecipientSectionProps) {
  const { t } = useTranslation();
  const { selected, onSelect } = props;
  return (
    <>
      <ChoiceRow
        icon="hourglass-outline"
        title={t('drafts.recipients.self')}
        subtitle={t('composer.recipient.futureMeHint')}
        isSelected={selected?.kind === 'self'}
        onPress={() => onSelect({ kind: 'self', id: null, name: '' })}
      />
      <AccountChoices selectedId={selected?.id} onSelect={onSelect} />
      <FriendRecipients {...props} />
      <SectionHeading title={t('goods.otherRecipients')} />
      <PostalRecipientRow {...props} />
      <ChoiceRow
        icon="earth-outline"
        title={t('drafts.recipients.open')}
        subtitle={t('gallery.openLetterHint')}
        isSelected={selected?.kind === 'open'}
        onPress={() => onSelect({ kind: 'open', id: null, name: '' })}
      />
      <ChoiceRow
        icon="link-outline"
        title={t('drafts.recipients.link')}
        subtitle={t('sharing.link.recipientHint')}
        isSelected={selected?.kind === 'link'}
        onPress={() => onSelect({ kind: 'link', id: null, name: '' })}
      />
    </>
  );
}
