import { INSTRUCTORS } from 'catalog/instructors';
import { Button } from 'components/Button';
import { ScreenHeader } from 'components/headers';
import { InstructorPortrait } from 'components/InstructorPortrait';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { OptionCard } from 'components/settings/OptionCard';
import { useAccess } from 'hooks/membership';
import { useInstructor } from 'hooks/useInstructor';

export function InstructorScreen() {
  const { instructor: selectedInstructor, chooseInstructor, playSample } = useInstructor();
  const { isContentLocked } = useAccess();
  return (
    <Screen
      header={<ScreenHeader title="Instructor" />}
      footer={
        <Button
          label="Hear a sample"
          icon="volume-high"
          variant="tonal"
          onPress={() => playSample(selectedInstructor)}
        />
      }
    >
      <ScrollContent role="radiogroup" aria-label="Instructor">
        {INSTRUCTORS.map((instructor) => (
          <OptionCard
            key={instructor.id}
            picture={<InstructorPortrait instructor={instructor} size={60} />}
            label={instructor.name}
            description={instructor.description}
            isSelected={instructor === selectedInstructor}
            isLocked={isContentLocked(instructor)}
            onPress={() => chooseInstructor(instructor)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
