import { expose } from 'comlink';

import { contentFile } from './content-file';
import { userFile } from './user-file';

expose(self.name === 'user' ? userFile() : contentFile());
