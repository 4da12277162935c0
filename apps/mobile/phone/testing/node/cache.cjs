const { createHash, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const folder = path.join(tmpdir(), 'tandem-phone-tests');
fs.mkdirSync(folder, { recursive: true });

const digest = (parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

/** A place on disk, shared by all workers, for a result that follows from `inputs` alone. */
function cacheEntry(inputs) {
  const file = path.join(folder, `${digest(inputs)}.json`);
  return {
    read: () => (fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : undefined),
    write(result) {
      const unfinished = path.join(folder, randomUUID());
      fs.writeFileSync(unfinished, JSON.stringify(result));
      fs.renameSync(unfinished, file);
      return result;
    },
  };
}

module.exports = { cacheEntry, digest };
