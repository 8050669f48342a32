import { useMemo } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

type Exits = {
  /** Goes to a screen, taking this one out of the history. */
  replace: <Name extends keyof Routes>(name: Name, params?: Routes[Name]) => void;
  /** Goes back, or to Home when a link or a reload left nothing to go back to. */
  close: () => void;
};

export function useExits(): Exits {
  const navigation = useNavigation();
  return useMemo(() => {
    const replace: Exits['replace'] = (name, params) => {
      if (navigation.canGoBack()) {
        navigation.goBack();
        navigation.dispatch(CommonActions.navigate(name, params));
      } else {
        navigation.dispatch(CommonActions.reset({ routes: [{ name, params }] }));
      }
    };
    return {
      replace,
      close: () => (navigation.canGoBack() ? navigation.goBack() : replace('Home'))
    };
  }, [navigation]);
}
