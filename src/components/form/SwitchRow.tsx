import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from '@/components/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={isOn} onValueChange={onChange} disabled={isDisabled} />}
    />
  );
}
