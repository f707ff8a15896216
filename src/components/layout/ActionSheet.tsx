import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu. It calls `onClose` before the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            color={isDestructive ? 'error' : undefined}
            trailing={null}
            hasDivider={index < actions.length - 1}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
