import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { test } from 'node:test';

const AUTOLINKING_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

function listLinkedLibraries(projectDirectory) {
  const output = execFileSync(
    process.execPath,
    [AUTOLINKING_PATH, 'react-native-config', '--json', '--platform', 'android'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  return Object.keys(JSON.parse(output).dependencies).sort();
}

test('notifee is the one native library that only the development build links', () => {
  const expected = [...listLinkedLibraries('.'), '@notifee/react-native'].sort();

  assert.deepEqual(listLinkedLibraries('dev/phone'), expected);
});
