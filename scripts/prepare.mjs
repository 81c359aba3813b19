import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { install, ROOT } from './run.mjs';

// npm runs this after every install here, and also when it makes a package: for `npm pack`, or for another
// project that installs this one from git. Only a package needs the build.
const packs = ['pack', 'publish'].includes(process.env.npm_command);
const forAnotherProject = relative(process.env.npm_config_local_prefix ?? ROOT, ROOT) !== '';
if (packs || forAnotherProject) {
  if (!existsSync(join(ROOT, 'node_modules'))) await install();
  await buildServer();
  await buildWeb();
}
