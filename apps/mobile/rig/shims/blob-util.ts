import { recorded } from "../handset";

// Its JavaScript is written in Flow, and for this call only adds the prefix.
const exclude = recorded("excludeFromBackupKey");
export default { ios: { excludeFromBackupKey: (path: string) => exclude(`file://${path}`) } };
