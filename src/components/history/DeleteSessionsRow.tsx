export function DeleteSessionsRow() {
  return null;
}
