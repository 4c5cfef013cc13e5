import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  extractDigits,
  parseSignInCode,
} from '@quickfire/domain';
import { Button } from 'components/Button';
import { ScreenHeader } from 'components/headers';
import { PageIntro } from 'components/PageIntro';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Text } from 'components/Text';
import { FieldError } from 'components/TextField';
import { showToast } from 'components/toast';
import { useAction } from 'hooks/useAction';
import { useFieldForm } from 'hooks/useFieldForm';
import { useSignIn } from 'hooks/useSignIn';
import { WIDE_PAGE_MARGIN } from 'theme';
import { CodeInput } from './CodeInput';

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { requestCode, signInWithCode } = useSignIn();
  const form = useFieldForm({
    parse: parseSignInCode,
    onSubmit: ({ code }) => signInWithCode(email, code),
  });
  const { error } = form.fieldProps;

  const [resendCode, isResending] = useAction(async () => {
    await requestCode(email);
    form.changeText('');
    showToast('A new code is on its way');
  });

  function changeCode(text) {
    const digits = extractDigits(text);
    // Digits that overflow the boxes, such as a code pasted after a wrong one, replace the old ones.
    const newDigits = digits.length > SIGN_IN_CODE_LENGTH ? digits.slice(form.text.length) : digits;
    const code = newDigits.slice(0, SIGN_IN_CODE_LENGTH);
    form.changeText(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== form.text) form.submitText(code);
  }

  return (
    <Screen background="surface" header={<ScreenHeader />}>
      <ScrollContent margin={WIDE_PAGE_MARGIN}>
        <PageIntro icon="mail-unread" title="Check your e-mail">
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
          <Text variant="bodyStrong">{email}</Text>
        </PageIntro>
        <CodeInput value={form.text} isInvalid={Boolean(error)} onChangeText={changeCode} />
        {error ? (
          <FieldError message={error} isCentered />
        ) : (
          <Text variant="bodySmall" color="onSurfaceMuted" isCentered>
            The code works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </Text>
        )}
        <Button
          label="Continue"
          isDisabled={form.text.length < SIGN_IN_CODE_LENGTH}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
        <Button label="Send a new code" variant="text" isBusy={isResending} onPress={resendCode} />
      </ScrollContent>
    </Screen>
  );
}
