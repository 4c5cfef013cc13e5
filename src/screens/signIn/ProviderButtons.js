import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { Row } from 'components/layout';
import { Divider } from 'components/ListCard';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { useAction } from 'hooks/useAction';
import { useSignIn } from 'hooks/useSignIn';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export function ProviderButtons() {
  const { platformSignIn } = useServices();
  const [providers, setProviders] = useState([]);
  const [signInWithProvider, isSigningIn] = useAction(useSignIn().signInWithProvider);

  useEffect(() => {
    platformSignIn.listProviders().then(setProviders);
  }, [platformSignIn]);

  if (providers.length === 0) return null;
  return (
    <>
      <Row style={styles.separator}>
        <Divider style={styles.flexible} />
        <Text variant="caption" color="onSurfaceMuted">
          or continue with
        </Text>
        <Divider style={styles.flexible} />
      </Row>
      <Row>
        {providers.map((provider) => (
          <Button
            key={provider}
            label={PROVIDER_NAMES[provider]}
            aria-label={`Continue with ${PROVIDER_NAMES[provider]}`}
            icon={`logo-${provider}`}
            variant="outlined"
            isDisabled={isSigningIn}
            onPress={() => signInWithProvider(provider)}
            style={styles.flexible}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ separator: { marginVertical: 4 }, flexible: { flex: 1 } });
