import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**'];

const noTooling = {
  regex: '^(\\.\\./)+(dev|test|bench)/|/__tests__/',
  message: 'Imports run one way: dev, test and bench → apps → packages.',
};
const noApps = (...apps) => ({
  regex: `^(@aforesaid|(\\.\\./)+apps)/(${apps.join('|')})(/|$)|^(\\.\\./)+(${apps.join('|')})/src/`,
  message: 'Share code through packages/. Only the browser entry imports another app.',
});
const noNode = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This code also runs on phones and in browsers.',
};
const noNativeLibraries = {
  regex:
    '^(@dr\\.pogodin/|@react-native-(async-storage|clipboard|community|documents)/|' +
    'react-native-(keychain|share|haptic-feedback|zip-archive)$)|/platform/native/',
  message: 'Screens reach the device through the Platform interface.',
};
const noWholeLibraries = {
  regex: '^(lucide-react-native|shiki)$',
  allowTypeImports: true,
  message: "Metro doesn't tree-shake: import the one icon or grammar.",
};
const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [noTooling, ...patterns] }] },
});

const NOT_IN_HERMES = 'Hermes lacks this, and tests in Chromium would not notice.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...`TextDecoder TextDecoderStream crypto structuredClone ReadableStream WritableStream
      TransformStream WebAssembly Worker FinalizationRegistry Iterator window document navigator
      location localStorage indexedDB Buffer process`
      .split(/\s+/)
      .map(name => ({ name, message: NOT_IN_HERMES })),
    { name: 'URL', message: "React Native's URL neither validates nor resolves addresses." },
    { name: '__DEV__', message: 'Entry points hand in what differs in development.' },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: NOT_IN_HERMES },
    { property: 'throwIfAborted', message: NOT_IN_HERMES },
    ...`Object.groupBy Map.groupBy Array.fromAsync Uint8Array.fromBase64 RegExp.escape
      Intl.Segmenter Intl.RelativeTimeFormat Intl.PluralRules Intl.ListFormat Intl.DisplayNames
      AbortSignal.timeout AbortSignal.any`
      .split(/\s+/)
      .map(name => name.split('.'))
      .map(([object, property]) => ({ object, property, message: NOT_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: `The v flag: ${NOT_IN_HERMES}` },
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
        '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
      message: `Iterator helpers: ${NOT_IN_HERMES}`,
    },
  ],
};

const noOtherApps = noApps('server', 'web', 'connector');

export default defineConfig(
  globalIgnores(['**/dist/', 'apps/mobile/android/', 'apps/mobile/ios/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['apps/{mobile,web}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['packages/*/src/**', 'apps/{mobile,web,server}/src/**'],
    ignores: TESTS,
    rules: { 'no-console': 'error' },
  },
  {
    files: ['packages/*/src/**', 'apps/mobile/src/**'],
    // blob-file runs only in browsers and Node.
    ignores: [...TESTS, 'packages/blob-file/**'],
    rules: hermesRules,
  },
  restrictImports(['packages/*/src/**'], noApps('server', 'web', 'connector', 'mobile'), noNode),
  restrictImports(['apps/server/**'], noApps('web', 'connector', 'mobile')),
  restrictImports(['apps/connector/**'], noApps('server', 'web', 'mobile')),
  restrictImports(['apps/web/src/**'], noApps('server', 'connector'), noNode, noNativeLibraries),
  restrictImports(['apps/mobile/src/**'], noOtherApps, noNode, noWholeLibraries, noNativeLibraries),
  restrictImports(['apps/mobile/src/platform/native/**'], noOtherApps, noNode)
);
