import {
  MAX_WORKOUT_NAME_LENGTH,
  WORKOUT_LIMITS,
  countCharacters,
  getWorkoutDurationSec,
  parseWorkoutName,
} from '@quickfire/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { ScreenHeader, SectionHeader } from 'components/headers';
import { IconButton } from 'components/IconButton';
import { Column, Row } from 'components/layout';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { CompactText } from 'components/Text';
import { FieldError, TextField } from 'components/TextField';
import { showToast } from 'components/toast';
import { formatDuration, formatMinutes } from 'format/quantities';
import { useIsShortScreen } from 'hooks/screenSize';
import { useAction } from 'hooks/useAction';
import { useDiscardGuard } from 'hooks/useDiscardGuard';
import { useWorkoutActions } from 'hooks/workouts';
import { PAGE_MARGIN } from 'theme';
import { DraftRowList } from './DraftRowList';
import { ITEM_LIMIT_MESSAGE } from './itemLimit';
import { TimingSection } from './TimingSection';
import { useWorkoutDraft } from './useWorkoutDraft';

function DraftTotal({ draft: { rows, workSec, restSec } }) {
  const durationSec = getWorkoutDurationSec({ itemCount: rows.length, workSec, restSec });
  const totalWorkSec = rows.length * workSec;
  return (
    <Column accessible aria-live="polite" style={styles.total}>
      <CompactText variant="title">{formatMinutes(durationSec)} total</CompactText>
      <CompactText variant="caption" color="onSurfaceMuted">
        {formatDuration(totalWorkSec)} work + {formatDuration(durationSec - totalWorkSec)} rest
      </CompactText>
    </Column>
  );
}

export function BuilderScreen({ navigation, route }) {
  const { draft, record, hasChanges, updateFields, setRows } = useWorkoutDraft();
  const { saveWorkout } = useWorkoutActions();
  const closeAfterSave = useDiscardGuard(hasChanges);
  const [isTimingExpanded, setIsTimingExpanded] = useState(!useIsShortScreen());
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const { rows } = draft;
  const { min: minItemCount, max: maxItemCount } = WORKOUT_LIMITS.itemCount;
  const { name, error: nameError } = parseWorkoutName(draft.name);
  const nameLength = countCharacters(draft.name.trim());
  const hasTooFewItems = rows.length < minItemCount;

  const [saveDraft, isSaving] = useAction(async () => {
    Keyboard.dismiss();
    setHasTriedToSave(true);
    if (nameError || hasTooFewItems) return;
    await saveWorkout({ ...record, name });
    showToast(`${name} saved`);
    closeAfterSave();
  });

  function expandTiming() {
    Keyboard.dismiss();
    setIsTimingExpanded(true);
  }

  const footer = (
    <Row gap={16}>
      <DraftTotal draft={draft} />
      <Button label="Save" isBusy={isSaving} onPress={saveDraft} style={styles.save} />
    </Row>
  );
  const addControl =
    rows.length < maxItemCount ? (
      <Button
        label="Add exercises"
        icon="add"
        variant="tonal"
        onPress={() => navigation.navigate('ExercisePicker', { rows })}
      />
    ) : (
      <Notice message={ITEM_LIMIT_MESSAGE} />
    );

  return (
    <Screen
      header={
        <ScreenHeader isModal title={route.params.workoutId ? 'Edit workout' : 'New workout'} />
      }
      footer={footer}
    >
      <Column gap={12} style={styles.settings}>
        <TextField
          label="Workout name"
          placeholder="Workout name"
          textVariant="bodyStrong"
          value={draft.name}
          onChangeText={(text) => updateFields({ name: text })}
          suffix={`${nameLength}/${MAX_WORKOUT_NAME_LENGTH}`}
          error={hasTriedToSave || nameLength > 0 ? nameError : null}
          returnKeyType="done"
        />
        <TimingSection
          workSec={draft.workSec}
          restSec={draft.restSec}
          isExpanded={isTimingExpanded}
          onExpand={expandTiming}
          onChange={updateFields}
        />
        <SectionHeader title="Exercises" detail={`${rows.length} of ${maxItemCount}`}>
          {isTimingExpanded && (
            <IconButton
              label="Hide work and rest times"
              icon="chevron-up"
              tone="plain"
              onPress={() => setIsTimingExpanded(false)}
            />
          )}
        </SectionHeader>
      </Column>
      <DraftRowList
        rows={rows}
        onChange={setRows}
        footer={
          <Column gap={8}>
            {hasTriedToSave && hasTooFewItems && (
              <FieldError message="Add at least one exercise." />
            )}
            {addControl}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2, paddingBottom: 8 },
  total: { minWidth: 150 },
  save: { flex: 1 },
});
