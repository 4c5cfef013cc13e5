import { useIsFocused } from '@react-navigation/native';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { ConnectionBanner } from 'components/ConnectionBanner';
import { confirmAction } from 'components/dialog';
import { TabHeader } from 'components/headers';
import { IconButton } from 'components/IconButton';
import { Column } from 'components/layout';
import { ListCardCell } from 'components/ListCard';
import { Screen } from 'components/Screen';
import { ScrollContent, useContentPadding } from 'components/ScrollContent';
import { QueryFallback } from 'components/states';
import { useFriendActions, useFriendsQuery } from 'hooks/friends';
import { useAction } from 'hooks/useAction';
import { NoFriendsState } from './NoFriendsState';
import { OwnUsernameCard } from './OwnUsernameCard';
import { PODIUM_SIZE, Podium } from './Podium';
import { RankRow } from './RankRow';
import { IncomingRequestCard, OutgoingRequestCard } from './requestCards';

function FriendList({ query }) {
  const { entries, incoming, outgoing } = query.data;
  const contentPadding = useContentPadding();
  const { removeFriend } = useFriendActions();
  const [refreshList, isRefreshing] = useAction(() => query.refetch());
  const lowerEntries = entries.slice(PODIUM_SIZE);

  const [confirmRemoval] = useAction(async ({ userId, username }) => {
    const isConfirmed = await confirmAction({
      title: username,
      message: 'Removing a friend takes you off each other’s leaderboards.',
      confirmLabel: 'Remove friend',
    });
    if (isConfirmed) await removeFriend(userId);
  });

  return (
    <FlatList
      data={lowerEntries}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={lowerEntries.length} dividerInset={96}>
          <RankRow entry={item} topCount={entries[0].completedCount} onOpenMenu={confirmRemoval} />
        </ListCardCell>
      )}
      ListHeaderComponent={
        <Column gap={12} style={lowerEntries.length > 0 && styles.header}>
          {incoming.map((request) => (
            <IncomingRequestCard key={request.id} request={request} />
          ))}
          {outgoing.map((request) => (
            <OutgoingRequestCard key={request.id} request={request} />
          ))}
          {entries.length > 1 ? (
            <Podium entries={entries} onOpenMenu={confirmRemoval} />
          ) : (
            <NoFriendsState />
          )}
        </Column>
      }
      ListFooterComponent={<OwnUsernameCard />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}
      contentContainerStyle={contentPadding}
    />
  );
}

export function FriendsScreen({ navigation }) {
  const query = useFriendsQuery({ isEnabled: useIsFocused() });
  const header = (
    <TabHeader title="Friends">
      <IconButton
        label="Add friends"
        icon="person-add"
        tone="primary"
        onPress={() => navigation.navigate('AddFriend')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      {query.data && query.error && (
        <ConnectionBanner error={query.error} onRetry={query.refetch} />
      )}
      {query.data ? (
        <FriendList query={query} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            skeletonHeights={[276, 180]}
            offlineMessage="The leaderboard needs a connection. Your workouts still count and sync later."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 12 }, footer: { marginTop: 12 } });
