import { normalizePhoneNumber } from '@quickfire/domain';
import { Button } from 'components/Button';
import { TextField } from 'components/TextField';
import { showToast } from 'components/toast';
import { useServices } from 'context/ServicesContext';
import { useAction } from 'hooks/useAction';
import { useUser, useUserActions } from 'hooks/user';
import { FieldScreen } from './FieldScreen';

function PhoneNumberField(props) {
  return (
    <TextField
      label="Phone number"
      placeholder="Your phone number"
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function PhoneNumberScreen() {
  const { crypto, locale } = useServices();
  const { hasPhoneHash } = useUser();
  const { updateUser } = useUserActions();

  function parsePhoneNumber(text) {
    const phoneNumber = normalizePhoneNumber(text, locale.getRegionCode());
    return phoneNumber
      ? { phoneNumber }
      : { error: 'Enter the full number with its country code, like +44 7400 123456.' };
  }

  const [removeNumber, isRemoving] = useAction(async () => {
    await updateUser({ phoneHash: null });
    showToast('Phone number removed');
  });

  return (
    <FieldScreen
      title="Phone number"
      description="Optional. Friends who have your number can then find you through their contacts. It’s scrambled before it leaves your phone, so we can’t show it again."
      Field={PhoneNumberField}
      parse={parsePhoneNumber}
      onSave={async ({ phoneNumber }) =>
        updateUser({ phoneHash: await crypto.hashSha256(phoneNumber) })
      }
    >
      {hasPhoneHash && (
        <Button
          label="Remove my number"
          variant="destructive"
          isBusy={isRemoving}
          onPress={removeNumber}
        />
      )}
    </FieldScreen>
  );
}
