import { SIGN_IN_CODE_LENGTH } from '@quickfire/domain';
import { StyleSheet, TextInput, View } from 'react-native';
import { Column, Row } from 'components/layout';
import { CompactText } from 'components/Text';
import { RADII, createStyleHook } from 'theme';

/** Digit boxes under one invisible input, which keeps paste, autofill and screen readers working. */
export function CodeInput({ value, isInvalid, onChangeText }) {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap={8}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <Column
            key={index}
            isFlexible
            isCentered
            style={[
              styles.box,
              index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            {index === value.length ? (
              <View style={styles.caret} />
            ) : (
              <CompactText variant="titleLarge">{value[index]}</CompactText>
            )}
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={value}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    height: 60,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.outline,
    backgroundColor: colors.screenBackground,
  },
  active: {
    borderWidth: 2,
    borderColor: colors.primaryForeground,
    backgroundColor: colors.primaryContainer,
  },
  invalid: { borderColor: colors.negativeForeground, backgroundColor: colors.negativeContainer },
  caret: { width: 2, height: 28, backgroundColor: colors.primaryForeground },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
}));
