import expoConfig from 'eslint-config-expo/flat.js';
import i18nextPlugin from 'eslint-plugin-i18next';
import jsxA11y from 'eslint-plugin-jsx-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test{,.ios,.android}.{ts,tsx}', 'mobile/test/**', 'test/**'];

// Props whose value is displayed or read aloud.
const TEXT_PROP_PATTERN =
  /(label|title|message)$|^(accessibilityHint|alt|body|instruction|placeholder|reason|text)$/i;

const DEV_IMPORTS = ['@farhop/dev-*', '**/dev/**'];
const TEST_IMPORTS = ['**/test/**'];
const MOBILE_IMPORTS = ['@farhop/mobile', '**/mobile/**'];
const BACKEND_IMPORTS = ['@farhop/backend', '**/backend/src/**', '**/backend/cli/**'];

/** Imports point one way: test suites → dev → test/fakes → mobile, backend → core. */
function forbidImports(files, group) {
  const message = 'This import breaks the layer order described in docs/architecture.md.';
  return {
    files,
    ignores: ['**/*.test{,.ios,.android}.{ts,tsx}', 'mobile/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

function requireProp(componentPattern, propPattern, message) {
  return {
    selector: `JSXOpeningElement[name.name=/^(${componentPattern})$/]:not(:has(> JSXAttribute[name.name=/^(${propPattern})$/]))`,
    message,
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/test-results',
    '{,dev/}mobile/{ios,android}',
  ]),
  {
    files: ['mobile/**', 'dev/mobile/**', 'test/benchmarks/*App/**'],
    extends: [expoConfig],
    rules: {
      // The compiler checks these, and their resolver parses every dependency.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      eqeqeq: 'error',
    },
  },
  {
    // Tests have no type annotations. The rules against floating promises still apply to them.
    files: TEST_FILES,
    ignores: ['test/fakes/**'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['mobile/src/navigation/screenLoaders.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['^\\.\\./screens/'] }] },
  },
  {
    files: ['backend/**/*.tsx', 'dev/backend/**/*.tsx'],
    extends: [jsxA11y.flatConfigs.recommended],
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: [...TEST_FILES, 'mobile/src/widgets/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        requireProp('Pressable', 'role|accessible', 'A Pressable needs a role.'),
        requireProp(
          'Pressable|TextInput|Switch|Slider',
          'aria-label|accessibilityLabel|accessible',
          'A control needs an aria-label.',
        ),
      ],
    },
  },
  {
    files: ['{mobile,backend}/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { include: [TEXT_PROP_PATTERN] },
          words: { exclude: [/^\P{L}*$/u, 'Farhop'] },
        },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    [
      ...DEV_IMPORTS,
      ...TEST_IMPORTS,
      ...MOBILE_IMPORTS,
      ...BACKEND_IMPORTS,
      'node:*',
      'react',
      'react-*',
      'firebase',
      'firebase-*',
      'expo*',
    ],
  ),
  forbidImports(['mobile/**'], [...DEV_IMPORTS, ...TEST_IMPORTS, ...BACKEND_IMPORTS]),
  forbidImports(['backend/**'], [...DEV_IMPORTS, ...TEST_IMPORTS, ...MOBILE_IMPORTS]),
  forbidImports(['test/fakes/**'], DEV_IMPORTS),
  forbidImports(['dev/**'], ['**/test/*', '!**/test/fakes']),
);
