const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
    { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', '**/*.generated.ts', 'ios', 'android'] },
    expoConfig,
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            'import/order': ['error', { 'newlines-between': 'never', alphabetize: { order: 'asc', caseInsensitive: true } }],
            // tsc checks imports and exports; these rules would parse every dependency to repeat that.
            'import/namespace': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'no-nested-ternary': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: ['test/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    {
        files: ['index.ts', 'app/**', 'src/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ group: ['**/dev/**'], message: 'Production code must not import dev/.' }] },
            ],
        },
    },
]);
