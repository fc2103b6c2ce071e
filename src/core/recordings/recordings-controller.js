export function createRecordingsController () {
  return {}
}
