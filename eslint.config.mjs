import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import { readFileSync } from 'node:fs'
import ts from 'typescript-eslint'

const untracked = readFileSync(new URL('.gitignore', import.meta.url), 'utf8')
  .trim()
  .split('\n')
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**']

export default defineConfig(
  globalIgnores(untracked.map((pattern) => `**/${pattern}`)),
  js.configs.recommended,
  ts.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Metro takes a bundled file by `require`, and Jest's mocks and the tools' own settings are CommonJS.
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }] },
  },
  { files: ['**/*.{js,cjs}', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/{app,src}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
)
