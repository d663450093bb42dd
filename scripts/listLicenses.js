// Writes the license list of the About screen. Run it after a change to the dependencies in package.json.
const fs = require('node:fs');
const path = require('node:path');
const {collectLicenses} = require('./collectLicenses');

const OUTPUT_FILE = path.join(__dirname, '../src/app/screens/about/licenses.json');

const licenses = collectLicenses();
fs.writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenses, null, 4)}\n`);
console.log(`Wrote ${licenses.length} licenses.`);
