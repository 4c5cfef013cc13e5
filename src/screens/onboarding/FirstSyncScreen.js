import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button } from 'components/Button';
import { TabHeader } from 'components/headers';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Skeleton } from 'components/Skeleton';
import { ErrorState } from 'components/states';
import { useAccount } from 'context/AccountContext';
import { useAuth } from 'context/AuthContext';
import { useAction } from 'hooks/useAction';
import { useCompleteDeviceSetup } from 'hooks/useCompleteDeviceSetup';

/** Shown to a returning member on a new phone until the first sync completes. */
export function FirstSyncScreen() {
  const { schedulers } = useAccount();
  const [signOut] = useAction(useAuth().signOut);
  const completeDeviceSetup = useCompleteDeviceSetup();
  const { mutate: pullHistory, error } = useMutation({
    async mutationFn() {
      const run = await schedulers.records.requestRun();
      if (run.error) throw run.error;
      await schedulers.account.requestRun();
      await completeDeviceSetup();
    },
  });

  useEffect(() => pullHistory(), [pullHistory]);

  return (
    <Screen header={<TabHeader title="Welcome back" />}>
      <ScrollContent>
        {error ? (
          <>
            <ErrorState
              error={error}
              offlineMessage="Connect once to bring your history to this phone."
              onRetry={pullHistory}
            />
            <Button label="Sign out" variant="text" onPress={signOut} />
          </>
        ) : (
          <Skeleton heights={[76, 212, 118, 122]} />
        )}
      </ScrollContent>
    </Screen>
  );
}
