import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAnimation } from '../../src/exerciseAnimation/checks/checkAnimation.js';
import { findDuplicates } from '../../src/exerciseAnimation/checks/duplicates.js';
import { FRAME_CHECKS } from '../../src/exerciseAnimation/checks/frameChecks.js';
import { pitchBasis } from '../../src/exerciseAnimation/math/basis.js';
import { STANDING_POSE } from '../../src/exerciseAnimation/poses/basePoses.js';
import { MOTIONS } from '../../src/exerciseAnimation/poses/index.js';
import { compileMotion } from '../../src/exerciseAnimation/rig/compile.js';
import { sampleSkeleton } from '../../src/exerciseAnimation/rig/sample.js';

function compileStandingMotion(keyframe, wallX) {
  return compileMotion({
    id: 'fixture',
    wallX,
    basePose: STANDING_POSE,
    keyframes: [{}, keyframe],
  });
}

const INVALID_CASES = [
  { expectedCheckName: 'reachError', keyframe: { pelvisPosition: [0, 100, 0] } },
  { expectedCheckName: 'floorPenetration', keyframe: { legs: { target: [12, -5, 12] } } },
  { expectedCheckName: 'flexion', keyframe: { arms: { direction: [90], flexion: 170 } } },
  { expectedCheckName: 'swivel', keyframe: { legs: { target: [12, 0, 12], swivel: 180 } } },
  { expectedCheckName: 'extremityAngle', keyframe: { legs: { target: [12, 0, 12], yaw: 150 } } },
  { expectedCheckName: 'legIntersection', keyframe: { leftLeg: { target: [12, 0, -12] } } },
  { expectedCheckName: 'wallPenetration', keyframe: {}, wallX: 0 },
];

for (const { expectedCheckName, keyframe, wallX } of INVALID_CASES) {
  test(`checkAnimation reports ${expectedCheckName}`, () => {
    const failures = checkAnimation(compileStandingMotion(keyframe, wallX));
    assert.ok(failures.some(({ checkName }) => checkName === expectedCheckName));
  });
}

test('checkAnimation reports NaN from a pelvisPosition with a missing coordinate', () => {
  assert.ok(
    checkAnimation(compileStandingMotion({ pelvisPosition: [0, 90] })).some(({ value }) =>
      Number.isNaN(value),
    ),
  );
});

for (const checkName of ['boneLengthError', 'hyperextension']) {
  test(`${checkName} fails on a corrupted skeleton`, () => {
    const skeleton = sampleSkeleton(compileStandingMotion({}), 0);
    const [leg] = skeleton.limbs;
    leg.lowerBone = { position: [0, 30, 0], basis: pitchBasis(leg.upperBone.basis, -20) };
    assert.ok(FRAME_CHECKS[checkName](skeleton).some(({ value, limit }) => value > limit));
  });
}

test('findDuplicates ignores camera, durationSec, isMirrored and phase offset', () => {
  const originalMotion = MOTIONS.find(({ id }) => id === 'donkey-kick');
  const keyframes = originalMotion.keyframes
    .map((keyframe) => ({ ...keyframe, isMirrored: true, durationSec: 2 }))
    .reverse();
  const duplicateMotion = { ...originalMotion, id: 'duplicate', camera: { yaw: 60 }, keyframes };
  assert.equal(findDuplicates([originalMotion, duplicateMotion].map(compileMotion)).length, 1);
});
