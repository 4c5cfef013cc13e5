import { parseWeightKg } from '@quickfire/domain';
import { WeightField } from 'components/settings/fields';
import { useProfile, useSaveProfile } from 'hooks/profile';
import { FieldScreen } from './FieldScreen';

export function WeightScreen() {
  const { weightKg } = useProfile();
  const saveProfile = useSaveProfile();
  return (
    <FieldScreen
      title="Body weight"
      Field={WeightField}
      initialText={String(weightKg ?? '')}
      parse={parseWeightKg}
      onSave={saveProfile}
    />
  );
}
