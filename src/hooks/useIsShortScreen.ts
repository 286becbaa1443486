import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True if a screen must shrink its main reading to leave room for its options. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
