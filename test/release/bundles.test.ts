/** Exports the Hermes bundle of each phone and checks its list of source files. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/native';

function readSources(platform) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  return JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8')).sources;
}

beforeAll(() => {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
}, 900_000);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it.each(['/src/platform/deviceAudioOutput.ts', '/app/stage.tsx'])('contains %s', (source) => {
    expect(readSources(platform)).toContain(source);
  });

  it('contains no stand-in, fixture or test', () => {
    const toolingSources = readSources(platform).filter((source) =>
      /^\/(bench|dev|e2e|scripts|test)\/|\.test\.tsx?$/.test(source),
    );

    expect(toolingSources).toEqual([]);
  });
});
