import { useImperativeHandle } from 'react';
import { FlatList } from 'react-native';

export function FlashList({ ref, maintainVisibleContentPosition, ...props }) {
  useImperativeHandle(ref, () => ({ getAbsoluteLastScrollOffset: () => 0, scrollToTop() {} }));
  return <FlatList {...props} />;
}
