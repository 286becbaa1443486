// React Native behavior that the app relies on and react-native-web lacks.
import { BackHandler, TextInput } from 'react-native';

// The bottom sheet's text input calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });
