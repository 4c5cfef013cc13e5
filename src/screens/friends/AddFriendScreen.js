import { parseUsername } from '@quickfire/domain';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { ScreenHeader, SectionHeader } from 'components/headers';
import { ListCard } from 'components/ListCard';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { UsernameField } from 'components/settings/fields';
import { Text } from 'components/Text';
import { showToast } from 'components/toast';
import { useFriendActions } from 'hooks/friends';
import { useCloseScreen } from 'hooks/useCloseScreen';
import { useFieldForm } from 'hooks/useFieldForm';
import { usePermission } from 'hooks/usePermission';
import { OwnUsernameCard } from './OwnUsernameCard';

export function AddFriendScreen({ navigation }) {
  const { sendRequest } = useFriendActions();
  const closeScreen = useCloseScreen();
  const contactsPermission = usePermission('contacts');
  const form = useFieldForm({
    parse: parseUsername,
    async onSubmit({ username }) {
      await sendRequest(username);
      showToast(`Request sent to ${username}`);
      closeScreen();
    },
  });

  return (
    <Screen header={<ScreenHeader title="Add friends" />}>
      <ScrollContent>
        <Card>
          <Text variant="bodyStrong">Friend’s username</Text>
          <UsernameField
            {...form.fieldProps}
            label="Friend’s username"
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
          <Button label="Send request" isBusy={form.isSubmitting} onPress={form.submit} />
        </Card>
        <SectionHeader title="More ways" />
        <ListCard>
          {contactsPermission.isAvailable && (
            <ListRow
              icon="people"
              label="Find in contacts"
              onPress={() => navigation.navigate('Contacts')}
            />
          )}
          <ListRow
            icon="share"
            label="Invite friends"
            onPress={() => navigation.navigate('Invite')}
          />
        </ListCard>
        <OwnUsernameCard />
      </ScrollContent>
    </Screen>
  );
}
