// Flat shapes on a 2D canvas. Every colour passes through `gradeColor`, which applies the camera's settings.

export function createPainter (context, gradeColor) {
  function fillPath (color, tracePath) {
    context.fillStyle = gradeColor(color)
    context.beginPath()
    tracePath()
    context.fill()
  }

  return {
    fillRectangle: (color, x, y, width, height, radii = 0) =>
      fillPath(color, () => context.roundRect(x, y, width, height, radii)),
    fillEllipse: (color, x, y, radiusX, radiusY = radiusX) =>
      fillPath(color, () => context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI)),
    drawLine (color, lineWidth, ...points) {
      Object.assign(context, { strokeStyle: gradeColor(color), lineWidth, lineCap: 'round', lineJoin: 'round' })
      context.beginPath()
      for (const point of points) context.lineTo(...point)
      context.stroke()
    },
    /** Runs `draw` with the origin moved to `x`, `y`. */
    drawGroup ({ x = 0, y = 0, scale = 1, radians = 0, isMirrored = false }, draw) {
      context.save()
      context.translate(x, y)
      context.rotate(radians)
      context.scale(isMirrored ? -scale : scale, scale)
      draw()
      context.restore()
    }
  }
}
