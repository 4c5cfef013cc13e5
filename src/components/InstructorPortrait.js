import { Image } from 'react-native';

export function InstructorPortrait({ instructor, size }) {
  return <Image aria-hidden source={instructor.portrait} style={{ width: size, height: size }} />;
}
