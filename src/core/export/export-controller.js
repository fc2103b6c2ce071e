export function createExportController () {
  return {}
}
