// Checks the size and contents of the bundles in dist/. It needs an export made with --source-maps.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BYTECODE_BYTES = 4_800_000;
// Source map paths start at the project root.
const ENTRY_PATH = '/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test)\//;

const PlatformSchema = v.object({ bundle: v.pipe(v.string(), v.endsWith('.hbc')) });
const MetadataSchema = v.object({
  fileMetadata: v.object({ android: PlatformSchema, ios: PlatformSchema }),
});
const SourceMapSchema = v.object({ sources: v.array(v.string()) });

const readJson = (filePath: string): unknown => JSON.parse(readFileSync(filePath, 'utf8'));

function listViolations(sizeBytes: number, modulePaths: string[]): string[] {
  const violations = modulePaths
    .filter((modulePath) => FORBIDDEN_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `The bundle contains ${modulePath}.`);
  if (!modulePaths.includes(ENTRY_PATH)) {
    violations.push(`The source map does not list ${ENTRY_PATH}, so its paths cannot be checked.`);
  }
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`The bundle exceeds the limit by ${sizeBytes - MAX_BYTECODE_BYTES} bytes.`);
  }
  return violations;
}

const metadata = v.parse(MetadataSchema, readJson(path.join(EXPORT_DIRECTORY, 'metadata.json')));

for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
  const sizeBytes = statSync(bundlePath).size;
  const { sources } = v.parse(SourceMapSchema, readJson(`${bundlePath}.map`));
  console.log(
    `${platform}: ${sizeBytes} of ${MAX_BYTECODE_BYTES} bytes, ${sources.length} modules`,
  );

  for (const violation of listViolations(sizeBytes, sources)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
