import { useImperativeHandle } from 'react';
import { FlatList } from 'react-native';

export function FlashList({ ref, maintainVisibleContentPosition, ...props }) {
  useImperativeHandle(ref, () => ({ scrollToTop() {} }));
  return <FlatList {...props} />;
}
