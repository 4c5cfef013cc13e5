// Runs the geometric checks on the motions that a module exports, and renders up to MAX_ROW_COUNT
// of them as the rows of a PNG: the thumbnail, then evenly spaced frames.
// Usage: npm run review-poses -- <module> [--ids squat,lunge] [--output build/frames.png]
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { checkAnimation } from '../../src/exerciseAnimation/checks/checkAnimation.js';
import { findDuplicates } from '../../src/exerciseAnimation/checks/duplicates.js';
import { compileMotion } from '../../src/exerciseAnimation/rig/compile.js';
import { SVG_NAMESPACE, formatFrameSvg } from './svg.js';

const FRAME_COUNT = 8;
const CELL_SIZE = 190;
// sharp renders at most 32,767 pixels a side.
const MAX_ROW_COUNT = 150;

function formatRow(animation, rowIndex) {
  const frameTimesSec = Array.from(
    { length: FRAME_COUNT },
    (_, index) => (animation.durationSec * index) / FRAME_COUNT,
  );
  const cells = [
    formatFrameSvg({ animation, timeSec: animation.thumbnailTimeSec, size: CELL_SIZE }),
    ...frameTimesSec.map((timeSec) =>
      formatFrameSvg({ animation, timeSec, size: CELL_SIZE, boundsTimesSec: frameTimesSec }),
    ),
  ].map((svg, columnIndex) => `<g transform="translate(${columnIndex * CELL_SIZE})">${svg}</g>`);
  return `<g transform="translate(0 ${rowIndex * CELL_SIZE})">
    <rect width="${CELL_SIZE}" height="${CELL_SIZE - 2}" fill="#E6F0FA"/>${cells.join('')}
    <text x="4" y="16" font-family="sans-serif" font-size="15">${animation.id}</text></g>`;
}

async function writeFrameSheet(animations, outputPath) {
  const width = (FRAME_COUNT + 1) * CELL_SIZE;
  const height = animations.length * CELL_SIZE;
  const rows = animations.map(formatRow).join('');
  const svg = `<svg xmlns="${SVG_NAMESPACE}" width="${width}" height="${height}">${rows}</svg>`;
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg)).flatten({ background: '#FFFFFF' }).toFile(outputPath);
}

function listFailureMessages(animations) {
  const geometryMessages = animations.flatMap((animation) =>
    checkAnimation(animation).map(
      ({ bodyPartName, checkName, value, limit, keyframePosition }) =>
        `${animation.id}: ${bodyPartName} ${checkName} ${value.toFixed(1)} exceeds ${limit} at keyframe ${keyframePosition.toFixed(2)}`,
    ),
  );
  const duplicateMessages = findDuplicates(animations).map(
    ({ exerciseIds, distance }) =>
      `${exerciseIds.join(', ')}: duplicate motion, distance ${distance.toFixed(1)} cm`,
  );
  return [...geometryMessages, ...duplicateMessages];
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { ids: { type: 'string' }, output: { type: 'string', default: 'build/frames.png' } },
});
const selectedIds = values.ids?.split(',');
const animations = Object.values(await import(pathToFileURL(positionals[0])))
  .flat()
  .filter((motion) => motion.keyframes && (!selectedIds || selectedIds.includes(motion.id)))
  .map(compileMotion);

await writeFrameSheet(animations.slice(0, MAX_ROW_COUNT), values.output);
const failureMessages = listFailureMessages(animations);
failureMessages.forEach((message) => console.error(message));
console.log(`${animations.length} motions, ${failureMessages.length} failures: ${values.output}`);
process.exitCode = failureMessages.length > 0 ? 1 : 0;
