import { screen } from '@testing-library/react-native';
import { launchAsMember } from '../support/app';
import {
  enterText,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressControl,
} from '../support/interactions';
import { buildWorkout } from '../support/records';

const getWheel = (name) => screen.getByRole('adjustable', { name });

function listRowLabels() {
  return screen
    .getAllByHintText('Hold and drag to reorder')
    .map(({ props }) => props.accessibilityLabel);
}

async function openSavedWorkout(overrides) {
  const phone = await launchAsMember({ workouts: [buildWorkout(overrides)] });
  await openTab('Workouts');
  await pressButton('Options for Coffee Break');
  await pressButton('Edit');
  return phone;
}

describe('a new workout', () => {
  beforeEach(async () => {
    await launchAsMember();
    await openTab('Workouts');
    await pressButton('Build your first workout');
  });

  test('needs a name', async () => {
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Give your workout a name.' })).toBeOnTheScreen();
  });

  test('needs an exercise', async () => {
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Add at least one exercise.' })).toBeOnTheScreen();
  });

  test('has a name of up to 40 characters, where an emoji is one', async () => {
    await enterText('Workout name', '💪'.repeat(40));
    expect(screen.queryByRole('alert')).toBeNull();
    await enterText('Workout name', '💪'.repeat(41));
    expect(screen.getByRole('alert')).toHaveTextContent('A name can have up to 40 characters.');
  });

  test('is discarded only after a confirmation', async () => {
    await enterText('Workout name', 'Draft');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Workout name')).toHaveDisplayValue('Draft');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Build your first workout')).toBeOnTheScreen();
  });

  test('gets Push-ups from a search for "pushup"', async () => {
    await pressButton('Add exercises');
    await enterText('Search exercises', 'pushup');
    expect(screen.queryByRole('checkbox', { name: 'Jumping jacks' })).toBeNull();
    await pressControl('checkbox', 'Push-ups');
    await pressButton('Add 1 exercise');
    expect(listRowLabels()).toEqual(['Push-ups, 1 of 1']);
  });
});

describe('the exercise picker', () => {
  beforeEach(async () => {
    await openSavedWorkout();
    await pressButton('Add exercises');
  });

  test('filters by muscle group', async () => {
    await pressControl('radio', 'Upper body');
    expect(screen.getByRole('checkbox', { name: 'Push-ups' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Jumping jacks' })).toBeNull();
  });

  test('clears both filters from its empty state', async () => {
    await pressControl('radio', 'Upper body');
    await enterText('Search exercises', 'kettlebell');
    await pressButton('Show all exercises');
    expect(screen.getByRole('checkbox', { name: 'Jumping jacks' })).toBeOnTheScreen();
  });

  test('opens the exercise of a filtered row from its thumbnail', async () => {
    await enterText('Search exercises', 'pushup');
    await pressButton('About Push-ups');
    expect(screen.getByRole('heading', { name: 'Push-ups' })).toBeOnTheScreen();
  });

  test('keeps its selection when the discard is cancelled', async () => {
    await pressControl('checkbox', 'High knees');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByRole('checkbox', { name: 'High knees' })).toBeChecked();
  });

  test('adds nothing when its selection is discarded', async () => {
    await pressControl('checkbox', 'High knees');
    await pressButton('Close');
    await pressButton('Discard');
    expect(listRowLabels()).toHaveLength(3);
  });
});

describe('a saved workout', () => {
  test('shows its edits in the list after Save', async () => {
    await openSavedWorkout();
    await enterText('Workout name', 'Café <b> 💪');
    await pressButton('Remove Plank');
    await pressButton('Save');
    expect(screen.getByLabelText('Café <b> 💪, 2 exercises · 1 min')).toBeOnTheScreen();
    expect(screen.queryByText('Coffee Break')).toBeNull();
  });

  test('keeps its edits on screen when the save fails', async () => {
    const { services } = await openSavedWorkout();
    await enterText('Workout name', 'Edited');
    services.databases.isDiskFull = true;
    await pressButton('Save');
    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Workout name')).toHaveDisplayValue('Edited');
  });

  test('is reordered by screen reader actions, which stop at the first row', async () => {
    await openSavedWorkout();
    await performAccessibilityAction(screen.getByLabelText('Jumping jacks, 1 of 3'), 'moveDown');
    await performAccessibilityAction(screen.getByLabelText('Plank, 3 of 3'), 'moveUp');
    await performAccessibilityAction(screen.getByLabelText('Squats, 1 of 3'), 'moveUp');
    expect(listRowLabels()).toEqual(['Squats, 1 of 3', 'Plank, 2 of 3', 'Jumping jacks, 3 of 3']);
  });

  test('has wheels that screen reader actions adjust within their limits', async () => {
    await openSavedWorkout({ workSec: 55, restSec: 0 });
    await performAccessibilityAction(getWheel('Work time'), 'increment');
    await performAccessibilityAction(getWheel('Work time'), 'increment');
    await performAccessibilityAction(getWheel('Rest time'), 'decrement');
    expect(getWheel('Work time')).toHaveAccessibilityValue({ now: 60 });
    expect(getWheel('Rest time')).toHaveAccessibilityValue({ now: 0 });
    expect(screen.getByText('3 min total')).toBeOnTheScreen();
  });

  test('takes no 21st exercise, and names the limit', async () => {
    await openSavedWorkout({ exerciseIds: Array(19).fill('squat') });
    await pressButton('Add exercises');
    await pressControl('checkbox', 'Jumping jacks');
    await pressControl('checkbox', 'High knees');
    expect(screen.getByText('A workout can have up to 20 exercises.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'High knees' })).not.toBeChecked();
  });
});
