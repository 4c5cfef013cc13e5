import { memo } from 'react';
import { useTheme } from 'theme';
import { Icon } from './Icon';
import { Circle } from './layout';

export const CheckCircle = memo(function CheckCircle({ isChecked, style }) {
  const { colors } = useTheme();
  if (!isChecked)
    return <Circle size={24} style={[{ borderWidth: 2, borderColor: colors.outline }, style]} />;
  return (
    <Circle size={24} color="primaryFill" style={style}>
      <Icon name="checkmark" size={16} color="onFill" />
    </Circle>
  );
});
