export function DeleteRecordingsRow() {
  return null;
}
