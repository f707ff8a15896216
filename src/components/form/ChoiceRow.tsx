import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({ isSelected, onPress, role = 'radio', ...rowProps }: ChoiceRowProps) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" color="primary" />
  ) : (
    <Icon name="ellipse-outline" color="outline" />
  );
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
