import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAnimation } from '../../src/exerciseAnimation/checks/checkAnimation.js';
import { findDuplicates } from '../../src/exerciseAnimation/checks/duplicates.js';
import { buildFigurePaths } from '../../src/exerciseAnimation/drawing/figure.js';
import { LIGHT_PALETTE } from '../../src/exerciseAnimation/drawing/palette.js';
import { createFigureAnimation } from '../../src/exerciseAnimation/index.js';
import { transformPoint } from '../../src/exerciseAnimation/math/basis.js';
import { EPSILON } from '../../src/exerciseAnimation/math/scalar.js';
import { measureDistance } from '../../src/exerciseAnimation/math/vector.js';
import { MOTIONS } from '../../src/exerciseAnimation/poses/index.js';
import { compileMotion } from '../../src/exerciseAnimation/rig/compile.js';
import { LIMBS } from '../../src/exerciseAnimation/rig/proportions.js';
import { sampleFrames } from '../../src/exerciseAnimation/rig/sampleFrames.js';

const EXPECTED_PATH_COUNT = 19;
const SAMPLES_PER_SEGMENT = 12;
const animations = MOTIONS.map(compileMotion);

test(`every frame has ${EXPECTED_PATH_COUNT} paths with finite coordinates`, () => {
  for (const animation of animations) {
    for (const { timeSec } of sampleFrames(animation, SAMPLES_PER_SEGMENT)) {
      const paths = buildFigurePaths(animation, timeSec, LIGHT_PALETTE);
      assert.equal(paths.length, EXPECTED_PATH_COUNT);
      paths.forEach(({ d, fill }) =>
        assert.doesNotMatch(d + fill, /NaN|Infinity|undefined/, animation.id),
      );
    }
  }
});

test('a contactPosition shared by consecutive keyframes is constant between them', () => {
  for (const animation of animations) {
    const { id, keyframes } = animation;
    for (const { keyframePosition, skeleton } of sampleFrames(animation, SAMPLES_PER_SEGMENT)) {
      const keyframeIndex = Math.floor(keyframePosition);
      LIMBS.forEach((limb, limbIndex) => {
        const expectedPosition = keyframes[keyframeIndex].limbs[limbIndex].contactPosition;
        const nextPosition =
          keyframes[(keyframeIndex + 1) % keyframes.length].limbs[limbIndex].contactPosition;
        if (
          !expectedPosition ||
          !nextPosition ||
          measureDistance(expectedPosition, nextPosition) > 0
        )
          return;
        const actualPosition = transformPoint(
          skeleton.limbs[limbIndex].extremity,
          limb.contactOffset,
        );
        assert.ok(
          measureDistance(actualPosition, expectedPosition) < EPSILON,
          `${id} ${limb.name} at keyframe ${keyframePosition}`,
        );
      });
    }
  }
});

test('every motion passes the geometric checks', () => {
  const failures = animations.flatMap((animation) =>
    checkAnimation(animation).map((failure) => ({ id: animation.id, ...failure })),
  );
  assert.deepEqual(failures, []);
});

test('no two motions are duplicates', () => {
  assert.deepEqual(findDuplicates(animations), []);
});

for (const colorScheme of ['light', 'dark']) {
  test(`every motion has a finite viewBox, scene and first frame in the ${colorScheme} scheme`, () => {
    for (const { id } of MOTIONS) {
      const { viewBox, scenePaths, getFramePaths } = createFigureAnimation({
        imageKey: id,
        colorScheme,
      });
      const attributes = [...scenePaths, ...getFramePaths(0)].map(({ d, fill }) => d + fill);
      assert.doesNotMatch([viewBox, ...attributes].join(' '), /NaN|Infinity|undefined/, id);
    }
  });
}
