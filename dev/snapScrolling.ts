import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * Implements `snapToOffsets` and `onMomentumScrollEnd`, which react-native-web ignores, and lets a
 * mouse drag the list as a finger would.
 */
export function addSnapScrolling(list: FlatList): void {
  const scroller: HTMLElement = list.getScrollableNode();
  /** The content position under the mouse, while it drags. */
  let dragAnchorY: number | null = null;

  function snapToNearestOffset() {
    if (dragAnchorY !== null) return;
    const { snapToOffsets = [], onMomentumScrollEnd } = list.props;
    const getDistance = (offset: number) => Math.abs(offset - scroller.scrollTop);
    const [y] = snapToOffsets.toSorted((first, second) => getDistance(first) - getDistance(second));
    if (getDistance(y) >= 1) scroller.scrollTop = y;
    onMomentumScrollEnd?.({
      nativeEvent: { contentOffset: { x: 0, y } },
    } as NativeSyntheticEvent<NativeScrollEvent>);
  }

  scroller.style.userSelect = 'none';
  scroller.addEventListener('scrollend', snapToNearestOffset);
  scroller.addEventListener('pointerdown', ({ pointerId, pointerType, clientY }) => {
    if (pointerType !== 'mouse') return;
    dragAnchorY = scroller.scrollTop + clientY;
    scroller.setPointerCapture(pointerId);
  });
  scroller.addEventListener('pointermove', ({ clientY }) => {
    if (dragAnchorY !== null) scroller.scrollTop = dragAnchorY - clientY;
  });
  scroller.addEventListener('pointerup', () => {
    dragAnchorY = null;
    snapToNearestOffset();
  });
}
