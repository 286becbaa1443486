export function RecorderBarItem() {
  return null;
}
