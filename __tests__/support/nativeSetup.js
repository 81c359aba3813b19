const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// Stand-ins for the native modules that screens reach. A test of one door mocks that door's module itself.
const folder = join(__dirname, '../standins/native');
for (const file of readdirSync(folder)) require(join(folder, file));
