.journal-editor {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.journal-page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.journal-page .tiptap {
  flex: 1 0 auto;
  padding: 14px 20px 24px;
  outline: none;
  color: var(--text);
  caret-color: var(--accent);
  font:
    var(--size) / 1.56 var(--regular),
    serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  white-space: break-spaces;
  -webkit-text-size-adjust: 100%;
}

.journal-page.blank .tiptap > p::before {
  content: 'What is on your heart?' / '';
  float: left;
  height: 0;
  color: var(--quiet);
  pointer-events: none;
}

.journal-page p {
  margin: 0 0 0.6em;
}

.journal-page li p {
  margin-bottom: 0.2em;
}

.journal-page :is(ul, ol) {
  margin: 0 0 0.6em;
  padding-left: 1.6em;
}

.journal-page li::marker {
  color: var(--accent);
}

.journal-page blockquote {
  margin: 0 0 0.6em;
  padding-left: 0.9em;
  border-left: 2px solid var(--accent);
}

.journal-page strong {
  font-family: var(--bold), serif;
  font-weight: normal;
}

.journal-page em {
  font-family: var(--italic), serif;
  font-style: normal;
}

.journal-page strong em {
  font-weight: bold;
}
