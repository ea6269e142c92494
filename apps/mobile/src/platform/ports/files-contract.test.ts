// Apart from the other contracts, since each test loads a copy of the app that Node never frees.
import { filesContract } from "@dfs/core/contracts/files";
import { SYSTEMS, startPlatform } from "../../../rig/testing/phone";

for (const os of SYSTEMS) {
  filesContract(os, async () => {
    const { files, folders } = await startPlatform({ os });
    await files.ensureFolder(folders.inbox);
    return { files, folder: folders.inbox, setsDates: false };
  });
}
