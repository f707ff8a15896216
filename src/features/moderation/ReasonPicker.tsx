import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason } from '@/api/generated/types.gen';
import { ChoiceRow } from '@/components/form/ChoiceRow';

const REPORT_REASONS: ReportReason[] = ['spam', 'harassment', 'sexualOrViolent', 'privacy', 'selfHarm', 'other'];

interface ReasonPickerProps {
  selectedReason: ReportReason | undefined;
  onSelect(reason: ReportReason): void;
}

export function ReasonPicker({ selectedReason, onSelect }: ReasonPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      {REPORT_REASONS.map((reason) => (
        <ChoiceRow
          key={reason}
          title={t(`moderation.reasons.${reason}`)}
          isSelected={reason === selectedReason}
          onPress={() => onSelect(reason)}
        />
      ))}
    </View>
  );
}
