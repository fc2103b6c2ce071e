// The one shader behind every picture tool, and its uniforms. Zebras, false colour and peaking measure the camera's
// signal before the LUT, so they describe the recording.

import { getTextureLayout } from '#core/capture/luts/lut-texture.js'

import { listFalseColourBands } from './false-colour.js'

const BAND_COUNT = listFalseColourBands('SDR').length
// The luma step across two pixels that counts as an edge. Log has about half the contrast.
const PEAKING_THRESHOLDS = { SDR: 0.12, HLG: 0.1, Log: 0.06, Log2: 0.06 }
// By clockwise rotation: the upright picture's x and y axes in the frame.
const FRAME_AXES = { 0: [[1, 0], [0, 1]], 90: [[0, -1], [1, 0]], 180: [[-1, 0], [0, -1]], 270: [[0, 1], [-1, 0]] }

const SHADER_BODY = `
uniform shader frame;
uniform shader lut;
uniform float2 outputSize, frameSize, xAxis, yAxis, loupeTarget;
uniform float zebraIre, peakingThreshold, lutSize, lutColumnCount;
uniform float3 domainMin, domainMax;
uniform float2 bandRanges[${BAND_COUNT}];
uniform float3 bandColours[${BAND_COUNT}];

const float LOUPE_ZOOM = 3;
const float LOUPE_RADIUS = 0.22;
const float ZEBRA_PERIOD = 1.0 / 30;
const float3 PEAKING_COLOUR = float3(0, 1, 1);

float computeLuma(float3 rgb) { return dot(rgb, float3(0.2126, 0.7152, 0.0722)); }

float3 sampleSlice(float2 redGreen, float blue) {
  float row = floor((blue + 0.5) / lutColumnCount);
  return lut.eval(float2(blue - row * lutColumnCount, row) * lutSize + redGreen + 0.5).rgb;
}

float3 applyLut(float3 rgb) {
  float3 position = saturate((rgb - domainMin) / (domainMax - domainMin)) * (lutSize - 1);
  float blue = min(floor(position.b), lutSize - 2);
  return saturate(mix(sampleSlice(position.rg, blue), sampleSlice(position.rg, blue + 1), position.b - blue));
}

float3 applyFalseColour(float ire, float luma) {
  float3 rgb = float3(luma);
  for (int index = 0; index < ${BAND_COUNT}; index++) {
    if (ire >= bandRanges[index].x && ire <= bandRanges[index].y) rgb = bandColours[index];
  }
  return rgb;
}

// The gradient rejects noise, and the Laplacian rejects an edge that is strong but blurred.
bool isSharpEdge(float2 point, float luma) {
  float left = computeLuma(frame.eval(point - float2(1, 0)).rgb);
  float right = computeLuma(frame.eval(point + float2(1, 0)).rgb);
  float top = computeLuma(frame.eval(point - float2(0, 1)).rgb);
  float bottom = computeLuma(frame.eval(point + float2(0, 1)).rgb);
  return length(float2(right - left, bottom - top)) > peakingThreshold &&
    abs(left + right + top + bottom - 4 * luma) > peakingThreshold / 2;
}

half4 main(float2 point) {
  float shortEdge = min(outputSize.x, outputSize.y);
  float2 uprightPoint = point;
  if (HAS_LOUPE) {
    float radius = LOUPE_RADIUS * shortEdge;
    float2 target = clamp(loupeTarget * outputSize, float2(radius / LOUPE_ZOOM), outputSize - radius / LOUPE_ZOOM);
    float2 offset = point - clamp(target, float2(radius), outputSize - radius);
    float inset = radius - max(abs(offset.x), abs(offset.y));
    if (inset > 0 && inset <= max(1, shortEdge / 240)) return half4(1);
    if (inset > 0) uprightPoint = target + offset / LOUPE_ZOOM;
  }
  float2 centred = uprightPoint / outputSize - 0.5;
  float2 framePoint = (centred.x * xAxis + centred.y * yAxis + 0.5) * frameSize;

  float3 rgb = saturate(frame.eval(framePoint).rgb);
  float luma = computeLuma(rgb);
  float ire = floor(100 * luma + 0.5);
  if (HAS_FALSE_COLOUR) rgb = applyFalseColour(ire, luma);
  else if (HAS_LUT) rgb = applyLut(rgb);
  if (HAS_ZEBRAS && ire >= zebraIre) {
    rgb = float3(step(0.5, fract((point.x + point.y + 0.5) / (ZEBRA_PERIOD * shortEdge))));
  }
  if (HAS_PEAKING && isSharpEdge(framePoint, luma)) rgb = PEAKING_COLOUR;
  return half4(rgb, 1);
}`

/**
 * @typedef {object} VideoOptions
 * @property {Record<string, boolean>} tools
 * @property {number} zebraIre
 * @property {{ x: number, y: number }} loupeTarget From 0 to 1 across the picture as it is shown.
 * @property {'SDR' | 'HLG' | 'Log' | 'Log2'} colour
 */

/** The tools are constants, so that the compiler removes those that are off. */
export const buildShaderSource = ({ lut, options: { tools } }) => `
const bool HAS_LOUPE = ${Boolean(tools.loupe)};
const bool HAS_PEAKING = ${Boolean(tools.peaking)};
const bool HAS_ZEBRAS = ${Boolean(tools.zebras)};
const bool HAS_FALSE_COLOUR = ${Boolean(tools.falseColour)};
const bool HAS_LUT = ${Boolean(lut)};
${SHADER_BODY}`

/** Returns each uniform's numbers by name. `lut` has `size`, `domainMin` and `domainMax`, or is null. */
export function buildUniforms ({ frame, outputSize, lut, options: { zebraIre, loupeTarget, colour } }) {
  const [xAxis, yAxis] = FRAME_AXES[frame.rotationDegrees]
  const bands = listFalseColourBands(colour)
  return {
    outputSize: [outputSize.width, outputSize.height],
    frameSize: [frame.width, frame.height],
    xAxis: frame.isPreviewMirrored ? xAxis.map((value) => -value) : xAxis,
    yAxis,
    loupeTarget: [loupeTarget.x, loupeTarget.y],
    zebraIre,
    peakingThreshold: PEAKING_THRESHOLDS[colour],
    lutSize: lut?.size ?? 0,
    lutColumnCount: lut ? getTextureLayout(lut.size).columnCount : 0,
    domainMin: lut?.domainMin ?? [0, 0, 0],
    domainMax: lut?.domainMax ?? [1, 1, 1],
    bandRanges: bands.flatMap(({ minIre, maxIre }) => [minIre, maxIre]),
    bandColours: bands.flatMap(({ rgb }) => rgb.map((value) => value / 255))
  }
}
