import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from './App';

// Without it, hidden tabs stay focusable in a browser.
enableScreens();

registerRootComponent(App);
