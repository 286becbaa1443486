// React Native behavior that the app relies on and react-native-web lacks.
import { BackHandler, FlatList, TextInput } from 'react-native';
import { addSnapScrolling } from './snapScrolling';

// The bottom sheet's text input calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

// The duration wheel is a list that snaps to its rows.
FlatList.prototype.componentDidMount = function (this: FlatList) {
  if (this.props.snapToOffsets) addSnapScrolling(this);
};

// Chromium scrolls to a field that gains focus, which displaces a sheet while it slides in.
HTMLInputElement.prototype.focus = function (options) {
  HTMLElement.prototype.focus.call(this, { ...options, preventScroll: true });
};
