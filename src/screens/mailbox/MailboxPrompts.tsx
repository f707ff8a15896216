import { View } from 'react-native';

import { DayPrompt } from '@/features/days/DayPrompt';

/** The banners above the first letter. Each has its own top margin, and renders nothing while it does not apply. */
export function MailboxPrompts() {
  return (
    <View>
      <DayPrompt />
    </View>
  );
}
