import { Button } from 'components/Button';
import { confirmAction } from 'components/dialog';
import { IconButton } from 'components/IconButton';
import { useFriendActions } from 'hooks/friends';
import { useAction } from 'hooks/useAction';
import { MemberCard } from './MemberCard';

export function IncomingRequestCard({ request: { id, user } }) {
  const { answerRequest } = useFriendActions();
  const [acceptRequest, isAccepting] = useAction(() => answerRequest(id, 'accepted'));
  const [declineRequest] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Decline ${user.username}?`,
      message: 'They can’t ask again, but you can still add them later.',
      confirmLabel: 'Decline request',
    });
    if (isConfirmed) await answerRequest(id, 'declined');
  });
  return (
    <MemberCard user={user} detail="Wants to be friends">
      <Button
        label="Accept"
        aria-label={`Accept ${user.username}`}
        size="small"
        isBusy={isAccepting}
        onPress={acceptRequest}
      />
      <IconButton
        label={`Decline ${user.username}`}
        icon="close"
        tone="muted"
        onPress={declineRequest}
      />
    </MemberCard>
  );
}

export function OutgoingRequestCard({ request: { id, user } }) {
  const [cancelRequest, isCancelling] = useAction(useFriendActions().cancelRequest);
  return (
    <MemberCard user={user} detail="Request sent">
      <Button
        label="Cancel"
        aria-label={`Cancel request to ${user.username}`}
        variant="neutral"
        size="small"
        isBusy={isCancelling}
        onPress={() => cancelRequest(id)}
      />
    </MemberCard>
  );
}
