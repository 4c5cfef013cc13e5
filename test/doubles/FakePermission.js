/** A system permission. A request prompts only while `status` is 'undetermined'. */
export class FakePermission {
  status = 'undetermined';
  promptResult = 'granted';
  promptCount = 0;

  getPermission = async () => this.status;

  requestPermission = async () => {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = await this.promptResult;
    }
    return this.status;
  };
}
