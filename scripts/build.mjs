import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { install } from './run.mjs';

const only = process.argv.find((argument) => argument === 'server' || argument === 'web');

await install();
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
