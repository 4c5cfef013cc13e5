import { Dimensions } from 'react-native';
import { EXERCISES } from 'catalog/exercises';

/**
 * Applies the preview's query parameters:
 * - `fontScale=2` simulates the system's large text;
 * - `catalog=free` keeps only the 30 free exercises, as the picker benchmark's small input.
 */
export function applyPreviewParameters() {
  const parameters = new URLSearchParams(location.search);
  Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);
  if (parameters.get('catalog') === 'free') {
    EXERCISES.splice(0, EXERCISES.length, ...EXERCISES.filter(({ premium }) => !premium));
  }
}
