import { parseWeightKg } from '@quickfire/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { INSTRUCTORS } from 'catalog/instructors';
import { Button } from 'components/Button';
import { HeaderBar } from 'components/headers';
import { IconButton } from 'components/IconButton';
import { PageIntro } from 'components/PageIntro';
import { ProgressBar } from 'components/ProgressBar';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { DEFAULT_REMINDER_TIME } from 'components/settings/ReminderCard';
import { GoalOptions, LevelOptions } from 'components/settings/trainingOptions';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { useSaveProfile } from 'hooks/profile';
import { useCompleteDeviceSetup } from 'hooks/useCompleteDeviceSetup';
import { useFieldForm } from 'hooks/useFieldForm';
import { useHardwareBack } from 'hooks/useHardwareBack';
import { WIDE_PAGE_MARGIN, createStyleHook } from 'theme';
import { HabitStep, SafetyAdvice } from './HabitStep';

export function OnboardingScreen() {
  const styles = useStyles();
  const { clock } = useServices();
  const saveProfile = useSaveProfile();
  const completeDeviceSetup = useCompleteDeviceSetup();
  const [stepIndex, setStepIndex] = useState(0);
  const [goal, setGoal] = useState(null);
  const [level, setLevel] = useState(null);
  const [reminder, setReminder] = useState({ isOn: true, time: DEFAULT_REMINDER_TIME });

  const weightForm = useFieldForm({
    parse: parseWeightKg,
    async onSubmit({ weightKg }) {
      await saveProfile({
        goal,
        level,
        weightKg,
        instructorId: INSTRUCTORS[0].id,
        reminderTime: reminder.isOn ? reminder.time : null,
        healthSync: false,
        createdAt: new Date(clock.getNowMs()).toISOString(),
      });
      await completeDeviceSetup();
    },
  });

  function submitProfile() {
    // The keypad would cover the weight field's error.
    Keyboard.dismiss();
    weightForm.submit();
  }

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const showNextStep = () => setStepIndex(stepIndex + 1);
  useHardwareBack(showPreviousStep, { isEnabled: stepIndex > 0 });

  const steps = [
    {
      icon: 'flag',
      title: 'What’s your goal?',
      subtitle: 'We’ll pick workouts to match.\nYou can change it any time.',
      content: <GoalOptions value={goal} onChange={setGoal} />,
      footer: <Button label="Continue" isDisabled={!goal} onPress={showNextStep} />,
    },
    {
      icon: 'speedometer',
      title: 'What’s your level?',
      subtitle: 'Start where you’re comfortable.\nYou can move up later.',
      content: <LevelOptions value={level} onChange={setLevel} />,
      footer: <Button label="Continue" isDisabled={!level} onPress={showNextStep} />,
    },
    {
      icon: 'alarm',
      title: 'Make it a habit',
      subtitle: 'Two last details, then your\nfirst workout is ready.',
      content: (
        <HabitStep
          weightFieldProps={weightForm.fieldProps}
          reminder={reminder}
          onReminderChange={setReminder}
        />
      ),
      footer: (
        <>
          <SafetyAdvice />
          <Button label="Let’s go" isBusy={weightForm.isSubmitting} onPress={submitProfile} />
        </>
      ),
    },
  ];
  const { icon, title, subtitle, content, footer } = steps[stepIndex];

  const header = (
    <HeaderBar style={styles.header}>
      {stepIndex > 0 && <IconButton label="Back" icon="arrow-back" onPress={showPreviousStep} />}
      <ProgressBar fraction={(stepIndex + 1) / steps.length} height={8} style={styles.progress} />
      <Text variant="label" color="onSurfaceMuted">
        {stepIndex + 1} of {steps.length}
      </Text>
    </HeaderBar>
  );

  return (
    <Screen header={header} footer={footer} footerStyle={styles.footer}>
      <ScrollContent key={stepIndex} margin={WIDE_PAGE_MARGIN}>
        <PageIntro icon={icon} title={title}>
          {subtitle}
        </PageIntro>
        {content}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { paddingRight: WIDE_PAGE_MARGIN },
  progress: { flex: 1, marginHorizontal: 8 },
  footer: {
    paddingHorizontal: WIDE_PAGE_MARGIN,
    borderTopWidth: 0,
    backgroundColor: colors.screenBackground,
  },
}));
