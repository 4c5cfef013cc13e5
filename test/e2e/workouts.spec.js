import { createWorkoutItems } from '@quickfire/domain';
import { draftWorkout, openExercisePicker } from './support/builder.js';
import { expect, listServerRecords, test } from './support/fixtures.js';

test('acceptance check 2: three exercises at 30/10 are listed as 2 min', async ({
  addMember,
  openPhone,
}) => {
  const phone = await openPhone({ member: await addMember() });
  await draftWorkout(phone, 'Coffee Break');
  await expect(phone.getText('1:30 work + 0:20 rest')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.getControl('Coffee Break, 3 exercises · 2 min')).toBeVisible();
});

test('acceptance check 3: a deleted workout disappears from a second phone after its sync', async ({
  addMember,
  openPhone,
}) => {
  const member = await addMember();
  await member.pushRecords('workout', [
    {
      name: 'Legs',
      items: createWorkoutItems(['squat']),
      workSec: 30,
      restSec: 10,
      deleted: false,
    },
  ]);
  const [firstPhone, secondPhone] = [await openPhone({ member }), await openPhone({ member })];
  await secondPhone.openTab('Workouts');
  await expect(secondPhone.getControl('Options for Legs')).toBeVisible();

  await firstPhone.openTab('Workouts');
  await firstPhone.tap('Options for Legs');
  await firstPhone.tap('Delete');
  await firstPhone.tap('Delete workout');
  await expect(firstPhone.getText('Build your first workout')).toBeVisible();
  await expect.poll(() => listServerRecords(member, 'workout')).toMatchObject([{ deleted: true }]);

  await secondPhone.launchApp();
  await secondPhone.openTab('Workouts');
  await expect(secondPhone.getText('Build your first workout')).toBeVisible();
});

test('turning the work wheel updates the total', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ member: await addMember() });
  await draftWorkout(phone, 'Longer');
  await phone.getControl('Work time', 'slider').getByText('40 s').click();
  await expect(phone.getText('2:00 work + 0:20 rest')).toBeVisible();
});

test('dragging a row reorders the exercises', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ member: await addMember() });
  const { mouse } = phone.page;
  await draftWorkout(phone, 'Reordered');
  const firstRow = phone.getControl('Jumping jacks, 1 of 3');
  await firstRow.hover();
  const { x, y, width, height } = await firstRow.boundingBox();
  await mouse.down();
  await phone.page.clock.runFor(500);
  await mouse.move(x + width / 2, y + 3 * height, { steps: 12 });
  await mouse.up();
  await expect(phone.getControl('Jumping jacks, 3 of 3')).toBeVisible();
});

test('the picker mounts only the rows near the viewport', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ member: await addMember() });
  await openExercisePicker(phone, 'Virtualized');
  await phone.getControl('Jumping jacks', 'checkbox').waitFor();
  expect(await phone.getControl(/^About /).count()).toBeLessThan(40);
});

test('the picker scrolls to the top of new results', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ member: await addMember() });
  await openExercisePicker(phone, 'Scrolled');
  const firstRow = phone.getControl('Jumping jacks', 'checkbox');
  await firstRow.hover();
  await phone.page.mouse.wheel(0, 2000);
  await expect(firstRow).toBeHidden();
  await phone.fillField('Search exercises', 'a');
  await expect(firstRow).toBeInViewport();
});
