import { StyleSheet, View } from 'react-native';
import { Avatar } from 'components/Avatar';
import { IconButton } from 'components/IconButton';
import { Column, Row } from 'components/layout';
import { ProgressBar } from 'components/ProgressBar';
import { CompactText, Text } from 'components/Text';
import { formatCount } from 'format/quantities';
import { TOUCH_TARGET_SIZE } from 'theme';
import { getEntryAccessibilityLabel, getEntryName } from './entryText';

export function RankRow({ entry, topCount, onOpenMenu }) {
  const { rank, username, completedCount, isSelf } = entry;
  return (
    <Row gap={0}>
      <Row
        accessible
        aria-label={getEntryAccessibilityLabel(entry)}
        isFlexible
        style={styles.entry}
      >
        <CompactText variant="bodyStrong" color="onSurfaceMuted" isCentered style={styles.rank}>
          {rank}
        </CompactText>
        <Avatar user={entry} size={40} />
        <Column isFlexible gap={4}>
          <Row gap={0} style={styles.text}>
            <Text
              variant="bodyStrong"
              color={isSelf ? 'primaryForeground' : 'onSurface'}
              numberOfLines={1}
            >
              {getEntryName(entry)}
            </Text>
            <Text variant="bodySmall" color="onSurfaceMuted">
              {formatCount(completedCount, 'workout')}
            </Text>
          </Row>
          <ProgressBar fraction={completedCount / Math.max(1, topCount)} height={4} />
        </Column>
      </Row>
      <View style={styles.menu}>
        {!isSelf && (
          <IconButton
            label={`Options for ${username}`}
            icon="ellipsis-vertical"
            tone="plain"
            onPress={() => onOpenMenu(entry)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 10, paddingLeft: 10 },
  rank: { minWidth: 22 },
  text: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  menu: { width: TOUCH_TARGET_SIZE },
});
