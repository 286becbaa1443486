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

// Chromium scrolls even a clipped view to reveal a focused field, which displaces a sliding sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  },
  { capture: true },
);
