export function TimerBarItem() {
  return null;
}
