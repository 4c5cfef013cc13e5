import { TOUCH_TARGET_SIZE } from 'theme';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

export function IconButton({ label, icon, tone = 'neutral', size = TOUCH_TARGET_SIZE, ...props }) {
  return (
    <Touchable aria-label={label} {...props}>
      <IconCircle icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}
