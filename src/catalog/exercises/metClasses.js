// Metabolic equivalents from the 2011 Compendium of Physical Activities, with its activity codes.
export const MET_VIGOROUS = 8.0; // 02020: push-ups, jumping jacks
export const MET_MODERATE = 3.8; // 02022: lunges
export const MET_LIGHT = 2.8; // 02024: crunches
export const MET_STRETCHING = 2.3; // 02101
