import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refetch` each time the screen gains focus. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  const onFocus = useEffectEvent(refetch);
  useEffect(
    () => navigation.addListener('focus', () => onFocus()),
    [navigation],
  );
}
