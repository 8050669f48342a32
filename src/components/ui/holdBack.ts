import { BackHandler } from 'react-native';

/** Android asks its newest listener first, so nothing need be set up. */
export function listenForBack(): void {}

/** Until the returned function is called, Back calls `onBack` in place of leaving the screen. */
export function holdBack(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}

/** Until the returned function is called, a browser asks before it leaves the page. */
export function holdPage(): () => void {
  return () => {};
}
