import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card } from '../Card';
import { Text } from '../Text';
import { Badge } from './Badge';

const MIN_TILE_WIDTH = 88;

/** A row of tiles that wraps when the text is large. `renderStatus` adds a tile's last line. */
export function AchievementTiles({ achievements, renderStatus }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {achievements.map((achievement) => {
        const { id, title, criterion, tier, icon, earningSession, progressCount, threshold } =
          achievement;
        const status = earningSession ? 'earned' : `${progressCount} of ${threshold}`;
        return (
          <Card
            key={id}
            accessible
            aria-label={`${title}, ${criterion}, ${status}`}
            gap={0}

            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <Badge tier={tier} icon={icon} size={56} isEarned={Boolean(earningSession)} />
            <Text variant="label" isCentered style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="onSurfaceMuted" isCentered>
              {criterion}
            </Text>
            {renderStatus?.(achievement)}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 12, paddingHorizontal: 0 },
  title: { marginTop: 6 },
});
