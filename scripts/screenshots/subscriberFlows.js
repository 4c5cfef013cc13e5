import { replyAsTrainer } from '../../test/e2e/support/trainerConsole.js';

export async function captureSubscriber({ subscriber, openPhone, saveScreenshot }) {
  const storage = { 'permission:notifications': 'granted', 'permission:health': 'denied' };
  const phone = await openPhone({ member: subscriber, storage });

  async function capturePushedScreen(controlName, screenshotName) {
    await phone.tap(controlName);
    await saveScreenshot(screenshotName);
    await phone.tap(/^(Back|Close)$/);
  }

  await capturePushedScreen('View plan', 'plan');
  await saveScreenshot('today');
  await capturePushedScreen('History', 'history');
  await capturePushedScreen('See all achievements', 'achievements');
  await phone.openTab('Profile');
  await saveScreenshot('profile');
  await capturePushedScreen('Change username', 'settings-username');
  await capturePushedScreen(/^Goal/, 'settings-goal');
  await capturePushedScreen(/^Weight/, 'settings-weight');
  await capturePushedScreen(/^Instructor/, 'settings-instructor');
  await capturePushedScreen(/^Daily reminder/, 'settings-reminder');
  await capturePushedScreen(/^Quickfire Plus/, 'membership');
  await capturePushedScreen(/^Phone number/, 'settings-phone-number');
  await phone
    .getText('Membership')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot('profile-scrolled');
  await phone.tap('Delete account');
  await saveScreenshot('delete-account');
  await phone.tap('Cancel');
  await phone.openTab('Friends');
  await saveScreenshot('friends');
  await phone.tap('Add friends');
  await saveScreenshot('friends-add');
  await phone.tap('Find in contacts');
  await saveScreenshot('contacts');
  await phone.tap('Search my contacts');
  await saveScreenshot('contacts-matches');
}

export async function capturePlayer({ subscriber, openPhone, saveScreenshot }) {
  const phone = await openPhone({ member: subscriber });
  await phone.openTab('Workouts');
  await phone.tap(/^The Classic,/);
  await saveScreenshot('preview');
  await phone.startWorkout();
  await saveScreenshot('player-ready');
  await phone.page.clock.runFor(100_000);
  await saveScreenshot('player-work');
  await phone.tap('Pause');
  await saveScreenshot('player-paused');
  await phone.tap('Resume');
  await phone.tap('Compact player');
  await phone.openTab('Today');
  await saveScreenshot('player-compact');
  await phone.tap('View plan');
  await saveScreenshot('player-docked');
  await phone.page.clock.runFor(97_000);
  await phone.tap('Expand player');
  await saveScreenshot('player-rest');
  await phone.tap('Quit');
  await saveScreenshot('player-quit');
  await phone.tap('Quit workout');
  await saveScreenshot('summary-abandoned');
  await phone.tap('Try again');
  await phone.getControl('Ready', 'heading').waitFor();
  await phone.finishWorkout();
  await saveScreenshot('summary');
  await phone.tap('Done');
  await phone.tap('Back');
  await saveScreenshot('today-done');
}

export async function captureChat({ apiUrl, subscriber, openPhone, saveScreenshot }) {
  const phone = await openPhone({ member: subscriber });
  await phone.openTab('Profile');
  await phone.tap('Ask a trainer');
  await saveScreenshot('chat-empty');
  await phone.fillField('Message', 'I can only do four push-ups before my hips sag. Any tips?');
  await phone.tap('Send');
  await phone.getText(/Sent$/).waitFor();
  const body = 'Four good ones is a great start. When your hips drop, finish on your knees.';
  await replyAsTrainer(await phone.page.context().newPage(), {
    apiUrl,
    username: subscriber.username,
    body,
  });
  await phone.getText(body).waitFor();
  await phone.setApiReachable(false);
  await phone.fillField('Message', 'Should I move up to intermediate next week?');
  await phone.tap('Send');
  await phone.getText('You’re offline').waitFor();
  await saveScreenshot('chat');
}
