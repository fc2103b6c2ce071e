export function createEditorController () {
  return {}
}
