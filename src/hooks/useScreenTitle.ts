import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

/** Replaces the route's default title once `title` is defined. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);
}
