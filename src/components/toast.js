import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from 'format/errors';
import { PAGE_MARGIN, RADII, createStyleHook } from 'theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_TYPE = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
};
// Clears the tab bar's play button and a screen's footer.
const BOTTOM_OFFSET = 92;

/** `type` is 'success', 'error' or 'info'. */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message, position: Keyboard.isVisible() ? 'top' : 'bottom' });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

function ToastBar({ type, text1, hide }) {
  const styles = useStyles();
  return (
    <Row style={[styles.bar, styles[type]]}>
      <Icon name={ICONS_BY_TYPE[type]} size={22} color="onFill" />
      <Text variant="label" color="onFill" style={styles.message}>
        {text1}
      </Text>
      <Touchable aria-label="Dismiss" onPress={hide} style={styles.dismiss}>
        <Icon name="close" color="onFill" />
      </Touchable>
    </Row>
  );
}

const renderToast = (props) => props.isVisible && <ToastBar {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + 8} bottomOffset={bottom + BOTTOM_OFFSET} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: PAGE_MARGIN,
    paddingLeft: 16,
    borderRadius: RADII.card,
    ...shadows.overlay,
  },
  success: { backgroundColor: colors.positiveFill },
  error: { backgroundColor: colors.negativeFill },
  info: { backgroundColor: colors.brand },
  message: { flex: 1, paddingVertical: 10 },
  dismiss: { padding: 15 },
}));
