import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/layout/ActionSheet';
import type { MediaSource } from '@/services/mediaPicker';

interface MediaSourceSheetProps {
  kind: 'photo' | 'video';
  onSelect(source: MediaSource): void;
  onClose(): void;
}

export function MediaSourceSheet({ kind, onSelect, onClose }: MediaSourceSheetProps) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t(`media.source.${kind}.title`)}
      onClose={onClose}
      actions={[
        { label: t('media.source.library'), icon: 'images-outline', onPress: () => onSelect('library') },
        {
          label: t(`media.source.${kind}.camera`),
          icon: kind === 'photo' ? 'camera-outline' : 'videocam-outline',
          onPress: () => onSelect('camera'),
        },
      ]}
    />
  );
}
