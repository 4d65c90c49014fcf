import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';

/** While the screen is focused, Android's back key calls `handler` instead of navigating. */
export function useBackKey(handler: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!handler) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handler();
          return true;
        },
      );
      return () => subscription.remove();
    }, [handler]),
  );
}
