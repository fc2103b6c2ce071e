// The bands of false colour, for the shader and for its legend. Levels outside every band are shown in grey.

// Where each transfer function puts an 18% grey card, and one stop above it, which suits light skin.
const REFERENCE_IRES = { SDR: [41, 59], HLG: [38, 53], Log: [49, 57], Log2: [49, 57] }
// Apple Log encodes black at 15 IRE.
const BLACK_IRES = { SDR: 0, HLG: 0, Log: 15, Log2: 15 }

/** Returns `{ name, minIre, maxIre, rgb }` from dark to bright. Both limits are inclusive, and `rgb` is 0 to 255. */
export function listFalseColourBands (colour) {
  const [greyIre, skinIre] = REFERENCE_IRES[colour]
  const blackIre = BLACK_IRES[colour]
  return [
    { name: 'black', minIre: 0, maxIre: blackIre + 2, rgb: [150, 50, 200] },
    { name: 'nearBlack', minIre: blackIre + 3, maxIre: blackIre + 7, rgb: [40, 100, 255] },
    { name: 'grey', minIre: greyIre - 2, maxIre: greyIre + 2, rgb: [40, 200, 70] },
    { name: 'skin', minIre: skinIre - 2, maxIre: skinIre + 2, rgb: [255, 150, 190] },
    { name: 'nearClipped', minIre: 94, maxIre: 98, rgb: [255, 230, 0] },
    { name: 'clipped', minIre: 99, maxIre: 100, rgb: [255, 0, 0] }
  ]
}
