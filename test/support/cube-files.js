// Writes .cube files for tests and benchmarks.

export const swapRedAndBlue = ([red, green, blue]) => [blue, green, red]

export function buildCubeText ({ size = 17, header = [], transform = swapRedAndBlue } = {}) {
  const rows = Array.from({ length: size ** 3 }, (_, index) => {
    const rgb = [1, size, size ** 2].map((stride) => Math.floor(index / stride) % size / (size - 1))
    return transform(rgb).map((value) => value.toFixed(6)).join(' ')
  })
  return [...header, `LUT_3D_SIZE ${size}`, ...rows, ''].join('\n')
}
