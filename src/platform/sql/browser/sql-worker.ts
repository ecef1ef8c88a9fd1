import { expose } from 'comlink';

import { contentFile } from './content-file';
import { userFile } from './user-file';

// The locale tables load once for the whole process. Here, the page does not wait for them.
if (self.name === 'content') new Date().toLocaleTimeString().localeCompare('é');

expose(self.name === 'user' ? userFile() : contentFile());
