// Records which components render, through the hook that React offers its developer tools.

/** Pass to `addInitScript`. Each commit adds the names of the components that rendered to `window.renderedNames`. */
export function installRenderRecorder () {
  const PERFORMED_WORK_FLAG = 1
  window.renderedNames = []

  function visitFiber (fiber) {
    if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK_FLAG) {
      window.renderedNames.push(fiber.type.name)
    }
    if (fiber.child === fiber.alternate?.child) return
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child)
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => visitFiber(root.current)
  }
}
