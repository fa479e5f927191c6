import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

/** Returns a function that creates a signal. The next call aborts it, and so does leaving the screen. */
export function useRequestSignal(): () => AbortSignal {
  const controllerRef = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  return useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }, []);
}
