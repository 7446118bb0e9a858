import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createAppLock } from './app-lock';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

function createFixture({ isEnabled = true, answerPrompt = async () => 'unlocked' } = {}) {
  let nowMs = 1_000_000;
  const requestUnlock = mock.fn(answerPrompt);
  const appLock = createAppLock({
    screenLock: { requestUnlock },
    isEnabled,
    getNowMs: () => nowMs,
  });

  function simulateBackground(durationMs) {
    appLock.handleAppStateChange('background');
    nowMs += durationMs;
    appLock.handleAppStateChange('active');
  }
  const advanceClock = (durationMs) => void (nowMs += durationMs);
  return { appLock, requestUnlock, simulateBackground, advanceClock };
}

test('a cold start is locked', () => {
  assert.equal(createFixture().appLock.getStatus(), 'locked');
});

for (const [durationMs, expectedStatus] of [
  [30_000, 'unlocked'],
  [30_001, 'locked'],
  [-60_000, 'locked'],
]) {
  test(`a return after ${durationMs} ms by the device clock is ${expectedStatus}`, async () => {
    const { appLock, simulateBackground } = createFixture();
    await appLock.requestUnlock(PROMPT);
    simulateBackground(durationMs);
    assert.equal(appLock.getStatus(), expectedStatus);
  });
}

test('the content is covered as soon as the app is in the background', async () => {
  const { appLock } = createFixture();
  await appLock.requestUnlock(PROMPT);
  appLock.handleAppStateChange('background');
  assert.equal(appLock.getStatus(), 'covered');
});

test('a short time in the background does not unlock a locked app', () => {
  const { appLock, simulateBackground } = createFixture();
  simulateBackground(1_000);
  assert.equal(appLock.getStatus(), 'locked');
});

test("Android's background state during a slow prompt does not lock again", async () => {
  const { appLock, simulateBackground } = createFixture();
  const pendingUnlock = appLock.requestUnlock(PROMPT);
  simulateBackground(60_000);
  await pendingUnlock;
  assert.equal(appLock.getStatus(), 'unlocked');
});

for (const [durationMs, expectedStatus] of [
  [100, 'unlocked'],
  [60_000, 'locked'],
]) {
  test(`a return ${durationMs} ms after unlocking in the background is ${expectedStatus}`, async () => {
    const { appLock, advanceClock } = createFixture();
    const pendingUnlock = appLock.requestUnlock(PROMPT);
    appLock.handleAppStateChange('background');
    await pendingUnlock;
    advanceClock(durationMs);
    appLock.handleAppStateChange('active');
    assert.equal(appLock.getStatus(), expectedStatus);
  });
}

test('a failed prompt leaves the app locked', async () => {
  const { appLock } = createFixture({ answerPrompt: async () => 'failed' });
  await appLock.requestUnlock(PROMPT);
  assert.equal(appLock.getStatus(), 'locked');
});

test('a prompt that throws can be opened again', async () => {
  const { appLock, requestUnlock } = createFixture();
  requestUnlock.mock.mockImplementationOnce(() => Promise.reject(new Error('Sensor is busy')));
  await appLock.requestUnlock(PROMPT);
  assert.equal(appLock.getStatus(), 'locked');
  await appLock.requestUnlock(PROMPT);
  assert.equal(appLock.getStatus(), 'unlocked');
});

test('a phone without a screen lock is not locked out', async () => {
  const { appLock } = createFixture({ answerPrompt: async () => 'not_set_up' });
  await appLock.requestUnlock(PROMPT);
  assert.equal(appLock.getStatus(), 'unlocked');
});

test('concurrent requests open one prompt', async () => {
  const { appLock, requestUnlock } = createFixture();
  await Promise.all([appLock.requestUnlock(PROMPT), appLock.requestUnlock(PROMPT)]);
  assert.equal(requestUnlock.mock.callCount(), 1);
});

test('a disabled lock never locks', () => {
  const { appLock, simulateBackground } = createFixture({ isEnabled: false });
  simulateBackground(60_000);
  assert.equal(appLock.getStatus(), 'unlocked');
});

test('signing in again after a forced sign-out does not ask', () => {
  const { appLock } = createFixture();
  appLock.setEnabled(false);
  appLock.setEnabled(true);
  assert.equal(appLock.getStatus(), 'unlocked');
});
