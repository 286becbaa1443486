export function MetronomeBarItem() {
  return null;
}
