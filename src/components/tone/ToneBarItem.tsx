export function ToneBarItem() {
  return null;
}
