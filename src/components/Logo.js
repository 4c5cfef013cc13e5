import { Image } from 'react-native';

export function Logo({ size }) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/images/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
