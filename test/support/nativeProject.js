import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Runs the script `modulePath` in a new Node process and returns its standard output. */
export function runNodeScript(modulePath, args, cwd = PROJECT_DIRECTORY) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd, env, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(process.execPath, [require.resolve(modulePath), ...args], options);
}

/** @param {'resolve' | 'react-native-config'} command Lists Expo or React Native modules. */
export function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript('expo/bin/autolinking', args));
}

/** Generates android/ and ios/ in a temporary directory, which the caller removes. */
export function generateNativeProjects() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'daylark-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  const [source, target] = [PROJECT_DIRECTORY, directory].map((root) =>
    path.join(root, 'node_modules'),
  );
  fs.symlinkSync(source, target, 'junction');
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install'], directory);
  return directory;
}
