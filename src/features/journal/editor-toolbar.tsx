import { useEditorState, type Editor } from '@tiptap/react';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Undo from 'lucide-react-native/icons/undo-2';

import { IconButton } from '../../ui/button';
import { Line } from '../../ui/layout';
import { makeStyles } from '../../ui/theme';

const FORMATS = [
  { name: 'bold', label: 'Bold', icon: Bold, command: 'toggleBold' },
  { name: 'italic', label: 'Italic', icon: Italic, command: 'toggleItalic' },
  { name: 'bulletList', label: 'Bulleted list', icon: List, command: 'toggleBulletList' },
  { name: 'orderedList', label: 'Numbered list', icon: ListOrdered, command: 'toggleOrderedList' },
  { name: 'blockquote', label: 'Quotation', icon: Quote, command: 'toggleBlockquote' },
] as const;

export function EditorToolbar({ editor }: { editor: Editor }) {
  const styles = useStyles();
  const { active, canUndo } = useEditorState({
    editor,
    selector: () => ({
      active: FORMATS.map(({ name }) => editor.isActive(name)),
      canUndo: editor.can().undo(),
    }),
  });
  return (
    // A button that took the focus would close the keyboard.
    <div onMouseDownCapture={(event) => event.preventDefault()}>
      <Line role="group" aria-label="Formatting" gap={2} style={styles.toolbar}>
        {FORMATS.map(({ name, label, icon, command }, index) => (
          <IconButton
            key={name}
            label={label}
            icon={icon}
            aria-pressed={active[index]}
            tone={active[index] ? 'onAccent' : 'text'}
            style={active[index] && styles.active}
            onPress={() => editor.chain().focus()[command]().run()}
          />
        ))}
        <IconButton
          label="Undo"
          icon={Undo}
          disabled={!canUndo}
          style={styles.last}
          onPress={() => editor.chain().focus().undo().run()}
        />
      </Line>
    </div>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  toolbar: {
    marginHorizontal: 12,
    marginBottom: 8,
    padding: 4,
    borderRadius: 27,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  active: { backgroundColor: colours.accent },
  last: { marginLeft: 'auto' },
}));
