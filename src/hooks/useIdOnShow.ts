import { useIsFocused } from '@react-navigation/native';

/** A covered screen gives up a test ID that the screen over it also has. */
export function useIdOnShow(): (testID: string) => string | undefined {
  const isFocused = useIsFocused();
  return (testID) => (isFocused ? testID : undefined);
}
