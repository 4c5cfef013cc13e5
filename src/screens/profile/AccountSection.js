import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { confirmAction } from 'components/dialog';
import { SectionHeader } from 'components/headers';
import { ListCard } from 'components/ListCard';
import { ListRow } from 'components/ListRow';
import { PermissionNotice } from 'components/settings/PermissionNotice';
import { useAuth } from 'context/AuthContext';
import { useAction } from 'hooks/useAction';
import { useOpenPrivacyPage } from 'hooks/useOpenPrivacyPage';
import { useUser } from 'hooks/user';

const SIGN_OUT_DIALOG = {
  title: 'Sign out?',
  message: 'Anything not yet synced stays on this phone until you sign in again.',
  confirmLabel: 'Sign out',
  variant: 'primary',
};

const DELETION_DIALOG = {
  title: 'Delete your account?',
  message:
    'This removes your profile, history, workouts, friends and messages for good. It doesn’t cancel a store subscription: do that in your store account.',
  confirmLabel: 'Delete everything',
};

export function AccountSection() {
  const navigation = useNavigation();
  const auth = useAuth();
  const { hasPhoneHash } = useUser();
  const openPrivacyPage = useOpenPrivacyPage();
  const [signOut] = useAction(auth.signOut);
  const [deleteAccount, isDeleting] = useAction(auth.deleteAccount);

  async function confirmSignOut() {
    if (await confirmAction(SIGN_OUT_DIALOG)) await signOut();
  }

  async function confirmDeletion() {
    if (await confirmAction(DELETION_DIALOG)) await deleteAccount();
  }

  return (
    <>
      <SectionHeader title="Account" />
      <PermissionNotice permission="camera" />
      <PermissionNotice permission="contacts" />
      <ListCard>
        <ListRow
          icon="call"
          label="Phone number"
          value={hasPhoneHash ? 'Added' : 'Not set'}
          onPress={() => navigation.navigate('PhoneNumber')}
        />
        <ListRow role="link" icon="shield-checkmark" label="Privacy" onPress={openPrivacyPage} />
        <ListRow icon="log-out" label="Sign out" hasChevron={false} onPress={confirmSignOut} />
        <ListRow
          icon="trash"
          label="Delete account"
          isDestructive
          hasChevron={false}
          onPress={confirmDeletion}
        >
          {isDeleting && <ActivityIndicator />}
        </ListRow>
      </ListCard>
    </>
  );
}
