import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import { LetterLinkSheet } from './LetterLinkSheet';
import { useCreateLetterLink } from './queries';

/** Creates the link of a letter addressed to "Anyone with the link", and shows it. */
export function GetLinkButton({ letterId }: { letterId: string }) {
  const { t } = useTranslation();
  const createLink = useCreateLetterLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showLink = () =>
    createLink.mutate({ path: { letter_id: letterId } }, { onSuccess: () => setIsSheetOpen(true) });
  return (
    <>
      <Button icon="link-outline" label={t('sharing.link.get')} isLoading={createLink.isPending} onPress={showLink} />
      {isSheetOpen && <LetterLinkSheet letterId={letterId} isWriter onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
