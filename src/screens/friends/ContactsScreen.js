import { MAX_DAILY_MATCH_HASH_COUNT } from '@quickfire/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { ScreenHeader } from 'components/headers';
import { Notice } from 'components/Notice';
import { ProgressBar } from 'components/ProgressBar';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { EmptyState, ErrorState } from 'components/states';
import { useAccount } from 'context/AccountContext';
import { useServices } from 'context/ServicesContext';
import { useAction } from 'hooks/useAction';
import { useCloseScreen } from 'hooks/useCloseScreen';
import { usePermission } from 'hooks/usePermission';
import { matchContacts } from 'sync/contacts';
import { ContactMatches } from './ContactMatches';

const DAILY_LIMIT_MESSAGE = `We can check up to ${MAX_DAILY_MATCH_HASH_COUNT.toLocaleString('en-US')} numbers and addresses a day.`;

function ContactSearch() {
  const services = useServices();
  const { api } = useAccount();
  const closeScreen = useCloseScreen();
  const { requestPermission } = usePermission('contacts');
  const [progress, setProgress] = useState(0);

  const match = useMutation({
    async mutationFn() {
      setProgress(0);
      const result = await matchContacts({ api, services, onProgress: setProgress });
      return { ...result, isAccessLimited: await services.contacts.isAccessLimited() };
    },
  });

  const [startSearch] = useAction(async () =>
    (await requestPermission()) ? match.mutate() : closeScreen(),
  );
  const [chooseMoreContacts] = useAction(async () => {
    await services.contacts.presentAccessPicker();
    match.mutate();
  });

  if (match.isIdle) {
    return (
      <EmptyState
        icon="people-outline"
        title="See who’s already here"
        message="Your phone scrambles each number and e-mail address before we look for a match. Names never leave it, and we keep nothing."
      >
        <Button label="Search my contacts" onPress={startSearch} style={styles.fullWidth} />
      </EmptyState>
    );
  }
  if (match.isPending) {
    return (
      <EmptyState
        icon="search-outline"
        title="Looking for friends"
        message="This takes a moment with a long contact list."
      >
        <ProgressBar
          label="Searching contacts"
          fraction={progress}
          height={8}
          style={styles.fullWidth}
        />
      </EmptyState>
    );
  }
  if (match.error?.code === 'rate_limited') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="Try again tomorrow"
        message={DAILY_LIMIT_MESSAGE}
      />
    );
  }
  if (match.error) return <ErrorState error={match.error} onRetry={match.mutate} />;

  const { users, isTruncated, isAccessLimited } = match.data;
  return (
    <>
      {isTruncated && (
        <Notice title="Some contacts weren’t checked" message={DAILY_LIMIT_MESSAGE} />
      )}
      {isAccessLimited && (
        <Notice
          message="Quickfire can see only the contacts you chose."
          action={{ label: 'Choose more', onPress: chooseMoreContacts }}
        />
      )}
      <ContactMatches users={users} />
    </>
  );
}

export function ContactsScreen() {
  return (
    <Screen header={<ScreenHeader title="Find in contacts" />}>
      <ScrollContent>
        <ContactSearch />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });
