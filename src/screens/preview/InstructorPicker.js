import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { INSTRUCTORS } from 'catalog/instructors';
import { CheckCircle } from 'components/CheckCircle';
import { SectionHeader } from 'components/headers';
import { LockIcon } from 'components/IconCircle';
import { InstructorPortrait } from 'components/InstructorPortrait';
import { Text } from 'components/Text';
import { TextLink } from 'components/TextLink';
import { Touchable } from 'components/Touchable';
import { useServices } from 'context/ServicesContext';
import { useAccess } from 'hooks/membership';
import { useInstructor } from 'hooks/useInstructor';
import { PAGE_MARGIN, RADII, createStyleHook } from 'theme';

function InstructorOption({ instructor, isSelected, isLocked, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${instructor.name}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <InstructorPortrait instructor={instructor} size={60} />
        {isSelected && <CheckCircle isChecked style={styles.marker} />}
        {isLocked && <LockIcon size={24} style={styles.marker} />}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'primaryForeground' : 'onSurfaceMuted'}
      >
        {instructor.shortName}
      </Text>
    </Touchable>
  );
}

export function InstructorPicker() {
  const styles = useStyles();
  const { cueAudio } = useServices();
  const { instructor: selectedInstructor, chooseInstructor, playSample } = useInstructor();
  const { isContentLocked } = useAccess();

  useEffect(() => {
    cueAudio.prepare();
  }, [cueAudio]);

  return (
    <>
      <SectionHeader title="Instructor">
        <TextLink label="Hear a sample" onPress={() => playSample(selectedInstructor)} />
      </SectionHeader>
      <ScrollView
        role="radiogroup"
        aria-label="Instructor"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {INSTRUCTORS.map((instructor) => (
          <InstructorOption
            key={instructor.id}
            instructor={instructor}
            isSelected={instructor === selectedInstructor}
            isLocked={isContentLocked(instructor)}
            onPress={() => chooseInstructor(instructor)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { marginHorizontal: -PAGE_MARGIN },
  listContent: { gap: 10, paddingHorizontal: PAGE_MARGIN },
  option: { alignItems: 'center', gap: 4, minWidth: 72 },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADII.round, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.primaryFill },
  marker: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderWidth: 2,
    borderColor: colors.screenBackground,
  },
}));
