import { Extension, wrappingInputRule, type EditorOptions } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import { StarterKit } from '@tiptap/starter-kit';

import { LONGEST_ENTRY } from '../../domain/journal/journal-entry';

/** The schema has no image and no link, so none survives a paste. */
const extensions = (onTooLong: () => unknown) => [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    dropcursor: false,
    gapcursor: false,
    heading: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
    underline: false,
  }),
  Extension.create({
    name: 'journal',
    addInputRules() {
      const type = this.editor.schema.nodes.orderedList;
      return type ? [wrappingInputRule({ find: /^1\.\s$/, type })] : [];
    },
    addProseMirrorPlugins: () => [
      new Plugin({
        filterTransaction({ doc, before }) {
          // The first paragraph's two ends count as positions, and are no characters.
          const fits = doc.content.size <= Math.max(LONGEST_ENTRY + 2, before.content.size);
          if (!fits) onTooLong();
          return fits;
        },
      }),
    ],
  }),
];

export const editorOptions = (content: string, onTooLong: () => unknown) =>
  ({
    content,
    extensions: extensions(onTooLong),
    injectCSS: false,
    parseOptions: { preserveWhitespace: true },
    // A stored list counts from 1, so Tiptap's own rule would lose the number in "2027. ".
    enableInputRules: ['bold', 'italic', 'bulletList', 'blockquote', 'journal'],
    enablePasteRules: false,
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': 'Journal entry', 'aria-multiline': 'true' },
      scrollMargin: 24,
      // Left to the browser, a picture would be inserted and a dropped file opened.
      handlePaste: (_view, _event, slice) => slice.size === 0,
      handleDrop: (_view, event) => Boolean(event.dataTransfer?.files.length),
    },
  }) satisfies Partial<EditorOptions>;
