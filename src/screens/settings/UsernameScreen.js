import { USERNAME_LENGTH, parseUsername } from '@quickfire/domain';
import { UsernameField } from 'components/settings/fields';
import { useUser, useUserActions } from 'hooks/user';
import { FieldScreen } from './FieldScreen';

export function UsernameScreen() {
  const { username } = useUser();
  const { updateUser } = useUserActions();
  return (
    <FieldScreen
      title="Username"
      description={`Friends find you by this name. Use ${USERNAME_LENGTH.min} to ${USERNAME_LENGTH.max} letters, digits or underscores.`}
      Field={UsernameField}
      initialText={username}
      parse={parseUsername}
      onSave={updateUser}
    />
  );
}
