import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

export default typescript.config(
    { ignores: ['dist', '**/*.generated.ts'] },
    js.configs.recommended,
    typescript.configs.strict,
    {
        plugins: { import: importPlugin },
        rules: {
            eqeqeq: 'error',
            'import/order': ['error', { 'newlines-between': 'never', alphabetize: { order: 'asc', caseInsensitive: true } }],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        },
    },
    {
        files: ['src/**', 'dev/**', 'scripts/**', 'bench/**'],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-floating-promises': 'error',
        },
    },
    {
        files: ['src/**'],
        rules: {
            'no-restricted-imports': ['error', { patterns: [{ group: ['**/dev/**'], message: 'src/ must not import dev/.' }] }],
        },
    }
);
