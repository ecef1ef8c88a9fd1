import { readManifest } from '../tools/content/built';

export { openBuiltContent as openTestContent } from '../tools/content/built';

/** `describe`, reported as skipped when `content.db` was built without the Bible. */
export function describeWithTexts(name: string, body: () => void): void {
  (readManifest().hasTexts ? describe : describe.skip)(name, body);
}
