import { assignment } from './assignment';
import { auth } from './auth';
import { common } from './common';
import { dashboard } from './dashboard';
import { field } from './field';
import { importCatalog } from './import';
import { messages } from './messages';
import { projects } from './projects';
import { settings } from './settings';
import { team } from './team';

export const ko = {
  common,
  auth,
  projects,
  import: importCatalog,
  field,
  assignment,
  dashboard,
  messages,
  team,
  settings,
};
