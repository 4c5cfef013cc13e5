import axios from 'axios';
import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { createApi } from 'api';
import { CheckCircle } from 'components/CheckCircle';
import { SectionHeader } from 'components/headers';
import { ListCard } from 'components/ListCard';
import { ListRow } from 'components/ListRow';
import { Toggle } from 'components/Toggle';
import { PERMISSION_NAMES, readPermission, writePermission } from '../browser/permissions';
import { FakeBilling } from '../FakeBilling';

const TEST_LOGINS = { 'Free member': 'sam@example.com', Subscriber: 'maya_moves@example.com' };
const SWITCH_LABELS = { isDelayed: 'Delay of 3 s', isOffline: 'Offline', isFailing: 'Status 500' };

function useDevResource(url) {
  const [data, setData] = useState(null);
  useEffect(() => {
    axios.get(url).then(
      (response) => setData(response.data),
      () => setData(null),
    );
  }, [url]);
  return [data, setData];
}

function Section({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

export function LoginSection({ services: { apiUrl, credentialStore } }) {
  const [latestCode] = useDevResource(`${apiUrl}/dev/code`);

  async function signIn(email) {
    const { data } = await axios.post(`${apiUrl}/dev/login`, { email });
    await credentialStore.save(data);
    await reloadAppAsync();
  }

  return (
    <Section title="Test logins">
      {Object.entries(TEST_LOGINS).map(([label, email]) => (
        <ListRow key={email} icon="person" label={label} onPress={() => signIn(email)} />
      ))}
      <ListRow
        icon="person-add"
        label="Newcomer"
        onPress={() => signIn(`new${Date.now()}@example.com`)}
      />
      <ListRow icon="mail" label="Latest sign-in code" value={latestCode?.code ?? 'None'} />
    </Section>
  );
}

export function ServerSection({ services: { apiUrl } }) {
  const url = `${apiUrl}/dev/switches`;
  const [switches, setSwitches] = useDevResource(url);
  const updateSwitches = async (changes) => setSwitches((await axios.patch(url, changes)).data);
  return (
    <Section title="Server">
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <ListRow key={name} icon="server" label={label}>
          <Toggle
            label={label}
            isOn={switches?.[name] ?? false}
            onChange={(isOn) => updateSwitches({ [name]: isOn })}
          />
        </ListRow>
      ))}
    </Section>
  );
}

export function BillingSection({ services }) {
  const { billing, credentialStore } = services;
  const [selectedOutcome, setSelectedOutcome] = useState(billing.outcome);

  function selectOutcome(outcome) {
    billing.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  async function expireMembership() {
    billing.expirePurchase();
    const { purchaseToken } = await billing.getEntitlement();
    const credentials = await credentialStore.load();
    if (credentials)
      await createApi({ ...services, ...credentials }).account.submitPurchase(purchaseToken);
    await reloadAppAsync();
  }

  return (
    <Section title="Next purchase">
      {FakeBilling.OUTCOMES.map((outcome) => (
        <ListRow
          key={outcome}
          icon="card"
          label={outcome}
          hasChevron={false}
          onPress={() => selectOutcome(outcome)}
        >
          <CheckCircle isChecked={outcome === selectedOutcome} />
        </ListRow>
      ))}
      <ListRow
        icon="hourglass"
        label="Expire the membership"
        isDestructive
        onPress={expireMembership}
      />
    </Section>
  );
}

export function PermissionSection() {
  function setDenied(name, isDenied) {
    writePermission(name, isDenied ? 'denied' : 'granted');
    reloadAppAsync();
  }
  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <ListRow key={name} icon="hand-left" label={`Deny ${name}`}>
          <Toggle
            label={`Deny ${name}`}
            isOn={readPermission(name) === 'denied'}
            onChange={(isDenied) => setDenied(name, isDenied)}
          />
        </ListRow>
      ))}
    </Section>
  );
}
