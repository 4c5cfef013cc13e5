import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'theme';
import { Column, Row } from './layout';
import { CompactText, Text } from './Text';

/** A row of `items`, each `{ value, label }`. */
export function Statistics({ items, isOnGradient, style }) {
  const { colors } = useTheme();
  const backgroundColor = isOnGradient ? colors.overlayTrack : colors.outlineMuted;
  return (
    <Row gap={0} style={style}>
      {items.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.divider, { backgroundColor }]} />}
          <Column accessible aria-label={`${label}: ${value}`} isFlexible isCentered>
            <Text
              variant="title"
              color={isOnGradient ? 'onFill' : 'onSurface'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
            <CompactText variant="caption" color={isOnGradient ? 'onFillMuted' : 'onSurfaceMuted'}>
              {label}
            </CompactText>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ divider: { width: 1, height: 32 } });
