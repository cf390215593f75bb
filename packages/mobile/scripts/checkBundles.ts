import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_500_000;
const DEV_SOURCE_PATTERN = /packages\/mobile\/dev\//;

/** Throws if the exported Hermes bundle of `platform` is too large or holds a module of dev/. */
function checkBundle(platform: string): void {
    const directory = path.join('dist/_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) throw new Error(`No Hermes bundle in ${directory}`);

    const bundlePath = path.join(directory, fileName);
    const { size } = statSync(bundlePath);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
    if (devSources.length > 0) throw new Error(`The ${platform} bundle holds dev modules: ${devSources.join(', ')}`);
    if (size > MAX_BUNDLE_BYTES) throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}

['ios', 'android'].forEach(checkBundle);
