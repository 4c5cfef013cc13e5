/** Returns `keyframes` followed by the same keyframes with left and right swapped. */
export function alternateSides(keyframes) {
  return [...keyframes, ...keyframes.map((keyframe) => ({ ...keyframe, isMirrored: true }))];
}
