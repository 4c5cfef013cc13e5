import { selectInstructor } from '@quickfire/domain';
import { INSTRUCTORS } from 'catalog/instructors';
import { selectRandomLine } from 'context/player/createAnnouncer';
import { useServices } from 'context/ServicesContext';
import { useAccess, useMembership } from './membership';
import { useProfile, useSaveProfile } from './profile';
import { useAction } from './useAction';

export function useInstructor() {
  const { cueAudio } = useServices();
  const { instructorId } = useProfile();
  const { isSubscriber } = useMembership();
  const { requireAccess } = useAccess();
  const [saveProfile] = useAction(useSaveProfile());
  return {
    instructor: selectInstructor({ instructors: INSTRUCTORS, instructorId, isSubscriber }),
    chooseInstructor: (instructor) =>
      requireAccess(instructor, () => saveProfile({ instructorId: instructor.id })),
    playSample: ({ audioPackKey, voice, lines }) =>
      cueAudio.playSample({ audioPackKey, voice, text: selectRandomLine(lines.sample) }),
  };
}
