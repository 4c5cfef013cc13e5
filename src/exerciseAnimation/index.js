import { buildFigurePaths } from './drawing/figure.js';
import { DARK_PALETTE, LIGHT_PALETTE } from './drawing/palette.js';
import { buildScenePaths } from './drawing/scene.js';
import { computeViewBox, formatViewBox } from './drawing/viewBox.js';
import { MOTIONS } from './poses/index.js';
import { compileMotion } from './rig/compile.js';
import { sampleFrames } from './rig/sampleFrames.js';

export const FRAME_DURATION_MS = 1000 / 24;
const BOUNDS_SAMPLES_PER_SEGMENT = 4;

/** Returns the SVG data of one exercise's loop. Each frame is built on first use, then cached. */
export function createFigureAnimation({ imageKey, colorScheme }) {
  const animation = compileMotion(MOTIONS.find(({ id }) => id === imageKey));
  const palette = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const skeletons = sampleFrames(animation, BOUNDS_SAMPLES_PER_SEGMENT).map(
    ({ skeleton }) => skeleton,
  );
  const frameCount = Math.round((animation.durationSec * 1000) / FRAME_DURATION_MS);
  const pathsByFrame = [];

  return {
    viewBox: formatViewBox(computeViewBox(animation, skeletons)),
    scenePaths: buildScenePaths(animation, skeletons, palette),
    /** `frameIndex` wraps. Frame 0 is the thumbnail's pose, which also suits a static figure. */
    getFramePaths(frameIndex) {
      const index = frameIndex % frameCount;
      const timeSec = animation.thumbnailTimeSec + (animation.durationSec * index) / frameCount;
      pathsByFrame[index] ??= buildFigurePaths(animation, timeSec, palette);
      return pathsByFrame[index];
    },
  };
}
