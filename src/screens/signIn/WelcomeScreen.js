import { STANDARD_REST_SEC, STANDARD_WORK_SEC, parseEmail } from '@quickfire/domain';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { Button } from 'components/Button';
import { ConcentricDiscs } from 'components/Gradient';
import { HeroScrollContent } from 'components/HeroScrollContent';
import { Column, Row } from 'components/layout';
import { Logo } from 'components/Logo';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { CompactText, Text } from 'components/Text';
import { TextField } from 'components/TextField';
import { TextLink } from 'components/TextLink';
import { useAuth } from 'context/AuthContext';
import { useIsShortScreen } from 'hooks/screenSize';
import { useFieldForm } from 'hooks/useFieldForm';
import { useOpenPrivacyPage } from 'hooks/useOpenPrivacyPage';
import { useSignIn } from 'hooks/useSignIn';
import { RADII, WIDE_PAGE_MARGIN, createStyleHook } from 'theme';
import { ProviderButtons } from './ProviderButtons';

const FACTS = [
  { value: '12', label: 'exercises' },
  { value: `${STANDARD_WORK_SEC} s`, label: 'work' },
  { value: `${STANDARD_REST_SEC} s`, label: 'rest' },
];
const SIGN_OUT_MESSAGES = {
  tokenRevoked: 'You’ve been signed out. Sign in again to pick up where you left off.',
  accountDeleted: 'Your account has been deleted.',
};

function WelcomeHero() {
  const styles = useStyles();
  const isFullSize = !useIsShortScreen();
  return (
    <>
      <ConcentricDiscs sizes={[190, 290, 390]} style={isFullSize && styles.logo}>
        <Logo size={isFullSize ? 120 : 72} />
      </ConcentricDiscs>
      <Text role="heading" variant="playerTitle" color="onFill" isCentered>
        Quickfire
      </Text>
      <Text color="onFillMuted" isCentered style={styles.tagline}>
        Seven minutes. No equipment. Anywhere.
      </Text>
      {isFullSize && (
        <Row gap={8} style={styles.facts}>
          {FACTS.map(({ value, label }) => (
            <Column key={label} accessible isFlexible isCentered style={styles.fact}>
              <CompactText variant="titleSmall" color="onFill">
                {value}
              </CompactText>
              <CompactText variant="caption" color="onFillMuted">
                {label}
              </CompactText>
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const signOutMessage = SIGN_OUT_MESSAGES[useAuth().signOutReason];
  const { requestCode } = useSignIn();
  const openPrivacyPage = useOpenPrivacyPage();
  const scrollRef = useRef(null);
  const form = useFieldForm({
    parse: parseEmail,
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate('Code', { email });
    },
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen hasHero background="surface">
      <HeroScrollContent
        ref={scrollRef}
        gradient="primary"
        margin={WIDE_PAGE_MARGIN}
        hero={<WelcomeHero />}
      >
        {signOutMessage && <Notice message={signOutMessage} />}
        <Column gap={4} style={styles.intro}>
          <Text role="heading" variant="title">
            Sign in or join
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            We’ll e-mail you a code. No password needed.
          </Text>
        </Column>
        <TextField
          {...form.fieldProps}
          label="Your e-mail"
          placeholder="Your e-mail"
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
        <Button label="Send my code" isBusy={form.isSubmitting} onPress={form.submit} />
        <ProviderButtons />
        <TextLink role="link" label="Privacy" onPress={openPrivacyPage} style={styles.privacy} />
      </HeroScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  logo: { marginTop: 16, marginBottom: 24 },
  tagline: { marginTop: 6 },
  facts: { marginTop: 28 },
  fact: { paddingVertical: 9, borderRadius: RADII.card, backgroundColor: colors.overlayFill },
  intro: { marginTop: 10, marginBottom: 6 },
  privacy: { alignSelf: 'center' },
}));
