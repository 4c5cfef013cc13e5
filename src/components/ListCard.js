import { Children, Fragment, memo } from 'react';
import { View } from 'react-native';
import { RADII, createStyleHook } from 'theme';
import { Card } from './Card';

export const Divider = memo(function Divider({ inset = 0, style }) {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }, style]} />;
});

/** A card with a divider between its rows. */
export function ListCard({ dividerInset = 62, children }) {
  return (
    <Card padding={0} gap={0}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a ListCard, for virtualized lists. */
export function ListCardCell({ index, rowCount, dividerInset, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
      ]}
    >
      {index > 0 && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.outlineMuted },
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
