import { spawnSync } from 'node:child_process';

function brokenRules(path, code) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format', 'json', '--stdin', '--stdin-filename', path],
    { input: code, encoding: 'utf8' }
  );
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test('ESLint forbids network APIs, wrong-way imports and a clock in the rules', () => {
  const code = `
    import '../store/toast';
    import '@react-native-async-storage/async-storage';
    void fetch('/');
    navigator.sendBeacon('/');
    Date.now();`;
  expect(brokenRules('src/lib/example.ts', code)).toEqual([
    'import/no-restricted-paths',
    'no-restricted-imports',
    'no-restricted-globals',
    'no-restricted-properties',
    'no-restricted-syntax'
  ]);
});

test('ESLint forbids what Hermes lacks', () => {
  const code = `
    [2, 1].toSorted();
    Object.groupBy([], String);
    Map.groupBy([], String);
    void Array.fromAsync([]);
    Iterator.from([]);`;
  expect(brokenRules('src/screens/example.ts', code)).toEqual([
    ...Array(4).fill('no-restricted-properties'),
    'no-restricted-globals'
  ]);
});
