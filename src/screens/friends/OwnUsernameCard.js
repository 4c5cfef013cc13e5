import { useNavigation } from '@react-navigation/native';
import { Card } from 'components/Card';
import { ListRow } from 'components/ListRow';
import { useUser } from 'hooks/user';

export function OwnUsernameCard() {
  const navigation = useNavigation();
  const { username } = useUser();
  return (
    <Card padding={0}>
      <ListRow
        icon="at"
        label="Your username"
        value={username}
        onPress={() => navigation.navigate('Username')}
      />
    </Card>
  );
}
