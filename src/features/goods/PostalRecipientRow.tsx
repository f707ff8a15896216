import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/form/ChoiceRow';
import type { RecipientSectionProps } from '@/features/composer/recipientSection';

/** The address itself is asked for with the print order, once the letter is written. */
export function PostalRecipientRow({ selected, onSelect }: RecipientSectionProps) {
  const { t } = useTranslation();
  const isSelected = selected?.kind === 'address';
  return (
    <ChoiceRow
      icon="home-outline"
      title={t('drafts.recipients.address')}
      subtitle={t('goods.print.recipientHint')}
      isSelected={isSelected}
      onPress={() => onSelect({ kind: 'address', id: null, name: isSelected ? selected.name : '' })}
    />
  );
}
