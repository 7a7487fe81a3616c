import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon, type IconName } from '@fernlark/mobile/app/components/Icon';
import { Row } from '@fernlark/mobile/app/components/Row';

interface LinkRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function LinkRow({ label, icon, onPress, isDestructive, isDisabled }: LinkRowProps) {
  return (
    <Row
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      leading={<Icon name={icon} color={isDestructive ? 'dangerText' : 'secondaryText'} />}
      trailing={!isDestructive && <Icon name="chevron-right" />}
    >
      <AppText color={isDestructive ? 'dangerText' : 'text'}>{label}</AppText>
    </Row>
  );
}
