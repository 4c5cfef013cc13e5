import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { RADII, createStyleHook, useTheme } from 'theme';
import { TEXT_STYLES, getTextScale } from 'theme/typography';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export function FieldError({ message, isCentered }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="negativeForeground" isCentered={isCentered}>
      {message}
    </Text>
  );
}

/** `label` is the accessible name. `error` replaces `hint` below the field. */
export function TextField({
  label,
  icon,
  suffix,
  hint,
  error,
  textVariant = 'body',
  frameStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, colorScheme, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES[textVariant];
  return (
    <Column gap={8}>
      <Row style={[styles.frame, isFocused && styles.focused, error && styles.invalid, frameStyle]}>
        {icon && <Icon name={icon} color="onSurfaceMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceMuted}
          keyboardAppearance={colorScheme}
          allowFontScaling={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontFamily, fontSize: fontSize * getTextScale({ fontSize, fontScale }) },
          ]}
          {...inputProps}
        />
        {suffix && (
          <Text variant="label" maxScale={1.2} color="onSurfaceMuted">
            {suffix}
          </Text>
        )}
      </Row>
      {error && <FieldError message={error} />}
      {!error && hint && (
        <Text variant="caption" color="onSurfaceMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    minHeight: 56,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primaryForeground,
    boxShadow: `0 0 0 1px ${colors.primaryForeground}`,
  },
  invalid: {
    borderColor: colors.negativeForeground,
    boxShadow: `0 0 0 1px ${colors.negativeForeground}`,
    backgroundColor: colors.negativeContainer,
  },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    maxHeight: 132,
    paddingVertical: 12,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
