import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const NEVER_SHIPPED = /^(dev|test|e2e|tools|node_modules\/dev)\/|^src\/.*\.test\.tsx?$/;

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const listedIn = (map: SourceMap): string[] =>
  'sections' in map ? map.sections.flatMap((section) => listedIn(section.map)) : map.sources;

/** Metro names a source from the project's root ("/src/start.tsx") or by its full path. */
function projectPath(source: string, root: string): string {
  const inProject = source.startsWith(root + path.sep) ? source.slice(root.length) : source;
  return inProject.replaceAll('\\', '/').replace(/^\//, '');
}

function sourcesOf(pattern: string, exported: string, root: string): string[] {
  return globSync(pattern, { cwd: exported }).flatMap((file) => {
    const map = JSON.parse(readFileSync(path.join(exported, file), 'utf8')) as SourceMap;
    return listedIn(map).map((source) => projectPath(source, root));
  });
}

/** What the source maps of an `expo export` show to be wrong with its bundles. */
export function bundleFaults(exported: string, root: string): string[] {
  const unproven = PLATFORMS.filter((platform) => {
    const sources = sourcesOf(`_expo/static/js/${platform}/**/*.map`, exported, root);
    return !sources.some((source) => source.startsWith('src/'));
  });
  const leaked = sourcesOf('**/*.map', exported, root).filter((source) =>
    NEVER_SHIPPED.test(source),
  );
  return [
    ...unproven.map((platform) => `No ${platform} source map lists src/, so nothing is proven.`),
    ...[...new Set(leaked)].map((source) => `A production bundle holds ${source}.`),
  ];
}
