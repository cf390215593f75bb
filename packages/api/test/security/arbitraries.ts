import fc from 'fast-check';
import { dateSchema, idSchema, instantInputSchema } from '../../src/schemas/common.schema.js';

const ID = '00000000-0000-4000-8000-000000000000';

function embedInText(characters: fc.Arbitrary<string>) {
    const shortText = fc.string({ maxLength: 4 });
    return fc.tuple(shortText, characters, shortText).map((parts) => parts.join(''));
}

const nulText = embedInText(fc.constant('\0'));
const loneSurrogateText = embedInText(fc.integer({ min: 0xd800, max: 0xdfff }).map((code) => String.fromCharCode(code)));
const hugeNumber = fc
    .tuple(fc.double({ min: 2 ** 53, noDefaultInfinity: true, noNaN: true }), fc.constantFrom(1, -1))
    .map(([magnitude, sign]) => magnitude * sign);
const word = fc.stringMatching(/^x[a-z]{0,8}$/);
const impossibleDate = fc.constantFrom('2027-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '0000-01-01', '9999-12-31');
const impossibleTime = fc.constantFrom('25:00:00Z', '10:60:00Z', '10:00:00+99:00', '10:00:00');
const invalidSortKey = fc.tuple(fc.oneof(nulText, loneSurrogateText, hugeNumber), fc.constantFrom([], [ID]));
const invalidCursor = invalidSortKey.map(([first, rest]) => Buffer.from(JSON.stringify([first, ...rest])).toString('base64url'));

/** Invalid in any field. A URL cannot carry a lone surrogate or a typed value. */
const INVALID_BY_PART = {
    params: [nulText],
    query: [nulText, fc.tuple(word, word)],
    body: [nulText, loneSurrogateText, hugeNumber, fc.jsonValue({ maxDepth: 1 }).map((value) => [[value]])],
};

const FIELD_TYPES = [
    {
        matches: (value) => idSchema.safeParse(value).success,
        invalid: [word, fc.constantFrom(`${ID}0`, ID.slice(1))],
        extreme: [ID, ID.replaceAll('0', 'F')],
    },
    {
        matches: (value) => dateSchema.safeParse(value).success,
        invalid: [impossibleDate, word],
        extreme: ['2000-01-01', '2028-02-29', '2099-12-31'],
    },
    {
        matches: (value) => instantInputSchema.safeParse(value).success,
        invalid: [impossibleDate.map((date) => `${date}T10:00:00Z`), impossibleTime.map((time) => `2027-03-20T${time}`)],
        extreme: ['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59-23:59', '2027-03-20T10:00:00.123456789Z'],
    },
    {
        matches: (value) => typeof value === 'number',
        invalid: [hugeNumber, word, fc.integer({ max: -1 }), fc.nat().map((value) => value + 0.5)],
        extreme: [Number.MAX_SAFE_INTEGER, 2 ** 31, 100_000_000, 0],
    },
    { matches: (value) => typeof value === 'boolean', invalid: [word, fc.nat()], extreme: [null] },
    {
        matches: (value) => typeof value === 'string',
        invalid: [],
        extreme: ['', `%_\\'"{},`, '\u{1F3C6}'.repeat(60), 'İ'.repeat(120), 'a\r\nb', null],
    },
    { matches: Array.isArray, invalid: [word, fc.boolean()], extreme: [[], null] },
];

function findFieldType(validValue: unknown) {
    return FIELD_TYPES.find((fieldType) => fieldType.matches(validValue));
}

/** One value of each kind that the field at `path` must refuse. `validValue` tells the field's type. */
export function generateInvalidValues(path: string, validValue: unknown): fc.Arbitrary<unknown[]> {
    const [part] = path.split('.');
    const cursors = path === 'query.cursor' ? [invalidCursor, word] : [];
    return fc.tuple(...INVALID_BY_PART[part], ...cursors, ...(findFieldType(validValue)?.invalid ?? []));
}

/** Values at the limits of the field's type, which a route may accept or refuse. */
export function getExtremeValues(validValue: unknown): unknown[] {
    const values = findFieldType(validValue)?.extreme ?? [];
    return Array.isArray(validValue) ? [[...validValue, ...validValue], ...values] : values;
}
