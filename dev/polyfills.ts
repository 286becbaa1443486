// React Native behavior that the app relies on and react-native-web lacks.
import {
  BackHandler,
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  TextInput,
} from 'react-native';

// The bottom sheet's text input calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

// The duration wheel needs `snapToOffsets` and `onMomentumScrollEnd`, which react-native-web ignores.
FlatList.prototype.componentDidMount = function (this: FlatList) {
  if (!this.props.snapToOffsets) return;
  const scroller: HTMLElement = this.getScrollableNode();

  scroller.addEventListener('scrollend', () => {
    const { snapToOffsets = [], onMomentumScrollEnd } = this.props;
    const getDistance = (offset: number) => Math.abs(offset - scroller.scrollTop);
    const [y] = snapToOffsets.toSorted((first, second) => getDistance(first) - getDistance(second));
    if (getDistance(y) >= 1) scroller.scrollTop = y;
    onMomentumScrollEnd?.({
      nativeEvent: { contentOffset: { x: 0, y } },
    } as NativeSyntheticEvent<NativeScrollEvent>);
  });
};

// Chromium scrolls to a field that gains focus, which displaces a sheet while it slides in.
HTMLInputElement.prototype.focus = function (options) {
  HTMLElement.prototype.focus.call(this, { ...options, preventScroll: true });
};
