import { join } from 'node:path';
import { StartError } from '../../../settings';
import { makeDataFolder } from '../../data-folder';
import type { Database } from '../connection';
import { diskHasRoom, noRoomIn, watchDisk } from './disk';
import { lockDirectory } from './lock';
import { sessionOn } from './session';
import { databaseThread } from './thread';
import { startUpkeep } from './upkeep';

export async function openEmbedded(dataDir: string): Promise<Database> {
  await makeDataFolder(dataDir);
  if (!diskHasRoom(dataDir)) throw new StartError(noRoomIn(dataDir));
  const unlock = await lockDirectory(dataDir);
  const thread = await databaseThread(join(dataDir, 'database'));
  const shutDown = () => thread.close().finally(unlock);
  const hasRoom = watchDisk(dataDir);

  /** Opens the database again after a crash. Tells whether it can be written to. */
  async function getReady(): Promise<boolean> {
    const mayWrite = hasRoom();
    if (mayWrite && !thread.isOpen()) await thread.open();
    return mayWrite;
  }

  const { inTurn, transaction, migrate } = sessionOn(thread.query, async () =>
    thread.query((await getReady()) ? 'begin' : 'begin read only'),
  );

  try {
    await thread.open().catch(() => {
      throw new StartError(
        `The database in ${dataDir} could not be opened. ` +
          'If its disk has room and can be written to, restore a backup.',
      );
    });
    await migrate();
  } catch (error) {
    await shutDown();
    throw error;
  }

  const upkeep = startUpkeep(dataDir, (statement) =>
    inTurn(async () => {
      if (!(await getReady())) throw new Error(noRoomIn(dataDir));
      return thread.query(statement);
    }),
  );

  return {
    transaction: (work) => transaction(work).finally(upkeep.noteTransaction),
    eraseTraces: upkeep.eraseTraces,
    close: () => upkeep.stop().then(() => inTurn(shutDown)),
  };
}
