import { useNavigation } from '@react-navigation/native';
import { Button } from 'components/Button';
import { SectionHeader } from 'components/headers';
import { EmptyState } from 'components/states';
import { useFriendActions, useFriendsQuery } from 'hooks/friends';
import { useAction } from 'hooks/useAction';
import { MemberCard } from './MemberCard';
import { IncomingRequestCard, OutgoingRequestCard } from './requestCards';

function MatchCard({ user, friends }) {
  const [sendRequest, isSending] = useAction(useFriendActions().sendRequest);
  const findRequest = (requests) => requests?.find((request) => request.user.id === user.id);
  const incomingRequest = findRequest(friends?.incoming);
  const outgoingRequest = findRequest(friends?.outgoing);

  if (incomingRequest) return <IncomingRequestCard request={incomingRequest} />;
  if (outgoingRequest) return <OutgoingRequestCard request={outgoingRequest} />;
  if (friends?.entries.some(({ userId }) => userId === user.id)) {
    return <MemberCard user={user} detail="Already friends" />;
  }
  return (
    <MemberCard user={user}>
      <Button
        label="Add"
        aria-label={`Add ${user.username}`}
        size="small"
        isBusy={isSending}
        onPress={() => sendRequest(user.username)}
      />
    </MemberCard>
  );
}

export function ContactMatches({ users }) {
  const navigation = useNavigation();
  const { data: friends } = useFriendsQuery({ isEnabled: true });
  if (users.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="Nobody here yet"
        message="None of your contacts are on Quickfire. Be the one who brings them."
      >
        <Button
          label="Invite friends"
          icon="share-outline"
          onPress={() => navigation.navigate('Invite')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeader title="On Quickfire" detail={`${users.length} found`} />
      {users.map((user) => (
        <MatchCard key={user.id} user={user} friends={friends} />
      ))}
    </>
  );
}
