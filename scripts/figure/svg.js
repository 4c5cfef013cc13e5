import { buildFigurePaths } from '../../src/exerciseAnimation/drawing/figure.js';
import { LIGHT_PALETTE } from '../../src/exerciseAnimation/drawing/palette.js';
import { buildScenePaths } from '../../src/exerciseAnimation/drawing/scene.js';
import {
  computeViewBox,
  expandToSquare,
  formatViewBox,
} from '../../src/exerciseAnimation/drawing/viewBox.js';
import { sampleSkeleton } from '../../src/exerciseAnimation/rig/sample.js';

export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

function formatPath({ d, fill, fillOpacity = 1 }) {
  return `<path fill="${fill}" fill-opacity="${fillOpacity}" d="${d}"/>`;
}

/** Returns a square SVG of the frame at `timeSec`. Its view box covers all of `boundsTimesSec`. */
export function formatFrameSvg({ animation, timeSec, size, boundsTimesSec = [timeSec] }) {
  const skeletons = boundsTimesSec.map((boundsTimeSec) => sampleSkeleton(animation, boundsTimeSec));
  const viewBox = formatViewBox(expandToSquare(computeViewBox(animation, skeletons)));
  const markup = [
    ...buildScenePaths(animation, skeletons, LIGHT_PALETTE),
    ...buildFigurePaths(animation, timeSec, LIGHT_PALETTE),
  ]
    .map(formatPath)
    .join('');
  return `<svg xmlns="${SVG_NAMESPACE}" width="${size}" height="${size}" viewBox="${viewBox}">${markup}</svg>`;
}
