import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['__tests__/**', 'e2e/**'];

export default typescript.config(
  {
    ignores: [
      '.cache',
      'android',
      'dist',
      'ios',
      'playwright-report',
      'server',
      'src/services/generated',
      'test-results',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {eqeqeq: ['error', 'smart']},
  },
  {
    files: ['**/*.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'index.*', 'src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'iconsax-react-native',
              allowTypeImports: true,
              message:
                'The index bundles every icon. Import iconsax-react-native/dist/esm/<Icon>.',
            },
          ],
          patterns: [
            {
              group: ['**/dev/**'],
              message: 'Production code must not import dev/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/platform/web/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'localStorage',
        'location',
        'navigator',
        'window',
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/screens/slip/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal',
          message: 'React Native renders a string only within <Text>.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
