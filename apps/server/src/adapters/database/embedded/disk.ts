import { statfsSync } from 'node:fs';

/** The database's log grows by 16 MB at a time, and PostgreSQL crashes when it cannot. */
const MIN_FREE_MB = 20;

export const noRoomIn = (dataDir: string) =>
  `The disk of ${dataDir} has less than ${MIN_FREE_MB} MB free. Make room on it.`;

/** Tells whether there is room to write, and says so in the log whenever that changes. */
export function watchDisk(dataDir: string): () => boolean {
  let hadRoom = true;
  return () => {
    const hasRoom = diskHasRoom(dataDir);
    if (hasRoom !== hadRoom) {
      const news = hasRoom ? 'The disk has room again.' : `${noRoomIn(dataDir)} Nothing is saved.`;
      process.stderr.write(`${news}\n`);
    }
    return (hadRoom = hasRoom);
  };
}

export function diskHasRoom(dataDir: string): boolean {
  const { bavail, bsize } = statfsSync(dataDir);
  return bavail * bsize >= MIN_FREE_MB * 1024 * 1024;
}
