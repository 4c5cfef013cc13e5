import { FakePermission } from './FakePermission';

export class FakeHealth extends FakePermission {
  name = 'Health';
  isFailing = false;
  writtenWorkouts = [];
  openSettings = jest.fn(async () => {});

  async writeWorkout(session) {
    if (this.isFailing) throw new Error('FakeHealth.isFailing is set');
    this.writtenWorkouts.push(session);
  }
}
