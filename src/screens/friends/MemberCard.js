import { StyleSheet } from 'react-native';
import { Avatar } from 'components/Avatar';
import { Card } from 'components/Card';
import { Column, Row } from 'components/layout';
import { Text } from 'components/Text';

/** `children` are the actions, which move to a second line when the name needs the room. */
export function MemberCard({ user, detail, children }) {
  return (
    <Card isRow padding={12} gap={8} style={styles.card}>
      <Row style={styles.identity}>
        <Avatar user={user} size={44} />
        <Column accessible style={styles.text}>
          <Text variant="bodyStrong">{user.username}</Text>
          {detail && (
            <Text variant="bodySmall" color="onSurfaceMuted">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap={6}>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  identity: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});
