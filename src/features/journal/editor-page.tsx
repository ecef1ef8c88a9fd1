import { EditorContent, useEditor, useEditorState } from '@tiptap/react';
import { useEffect, useState, type CSSProperties } from 'react';

import { FONTS } from '../../ui/fonts';
import { useTheme } from '../../ui/theme';
import { editorOptions } from './editor-options';
import { EditorToolbar } from './editor-toolbar';
import './editor.css';

export interface EditorPageProps {
  fontSize: number;
  /** True at first takes the focus, and turning false puts the keyboard away. */
  writing: boolean;
  onWriting: (writing: boolean) => unknown;
  /** Called for the person's own changes, and never on loading. */
  onChange: (bodyHtml: string) => unknown;
  onTooLong: () => unknown;
}

export function EditorPage({
  initialHtml,
  fontSize,
  writing,
  onWriting,
  onChange,
  onTooLong,
}: EditorPageProps & { initialHtml: string }) {
  const { colours, dark } = useTheme();
  const [options] = useState(() => ({
    ...editorOptions(initialHtml, onTooLong),
    autofocus: writing,
  }));
  const editor = useEditor({
    ...options,
    onUpdate: ({ editor: changed }) => onChange(changed.getHTML()),
    onFocus: () => onWriting(true),
    onBlur: () => onWriting(false),
  });
  const blank = useEditorState({ editor, selector: () => editor.state.doc.content.size === 2 });

  useEffect(() => {
    if (!writing && editor.isFocused) editor.commands.blur();
  }, [editor, writing]);

  const variables = {
    colorScheme: dark ? 'dark' : 'light',
    '--text': colours.text,
    '--quiet': colours.quiet,
    '--accent': colours.accent,
    '--size': `${fontSize}px`,
    '--regular': FONTS.reading,
    '--italic': FONTS.readingItalic,
    '--bold': FONTS.readingBold,
  } as CSSProperties;
  return (
    <div className="journal-editor" style={variables}>
      <EditorContent editor={editor} className={blank ? 'journal-page blank' : 'journal-page'} />
      <EditorToolbar editor={editor} />
    </div>
  );
}
