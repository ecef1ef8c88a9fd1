/** Keeps what the app saves, and gives it `chosen` when it asks for a file. */
export function fakeFiles() {
  const files = {
    saved: [],
    chosen: null,
    outcome: 'saved',
    async save(file) {
      files.saved.push(file);
      return files.outcome;
    },
    choose: async (read) => files.chosen && read(files.chosen),
    clearCopies: async () => {},
  };
  return files;
}
