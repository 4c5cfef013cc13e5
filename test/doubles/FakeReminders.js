import { FakePermission } from './FakePermission';

/** Records each `schedule` and `cancel` in `calls`. The last one is in effect. */
export class FakeReminders extends FakePermission {
  calls = [];

  async schedule(time, { skippedDates = [] } = {}) {
    this.calls.push({ method: 'schedule', time, skippedDates });
  }

  async cancel() {
    this.calls.push({ method: 'cancel' });
  }
}
