export async function openExercisePicker(phone, workoutName) {
  await phone.openTab('Workouts');
  await phone.tap('New workout');
  await phone.fillField('Workout name', workoutName);
  await phone.tap('Add exercises');
}

/** Leaves the Builder open with three exercises, unsaved. */
export async function draftWorkout(phone, workoutName) {
  await openExercisePicker(phone, workoutName);
  for (const name of ['Jumping jacks', 'High knees', 'Step jacks'])
    await phone.tap(name, 'checkbox');
  await phone.tap('Add 3 exercises');
}
