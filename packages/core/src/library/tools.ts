import type { EngineContext } from "../engine-context";
import { Failure } from "../failure";
import { newId } from "../util/ids";
import type { LibraryEvent, ToolName, ToolResult, ToolsApi } from "./api";
import { ToolRun } from "./tool-run";

export function createTools(
  { platform, temporaries }: Pick<EngineContext, "platform" | "temporaries">,
  emit: (event: LibraryEvent) => void,
): ToolsApi {
  async function withRun(use: (run: ToolRun) => Promise<void>): Promise<ToolResult> {
    const { files, folders, crypto, processes } = platform;
    const folder = files.join(folders.scratch, newId(crypto));
    temporaries.hold(processes.self, [folder]);
    const run = new ToolRun(platform, folder, (done, total) =>
      emit({ type: "tool-progress", done, total }),
    );
    try {
      await files.ensureFolder(folder, true);
      await use(run);
      return run.result;
    } finally {
      await temporaries.release(processes.self, [folder]);
      if (run.result.saved.length > 0) emit({ type: "files-changed" });
    }
  }

  const available: ToolName[] = [
    ...(platform.media ? (["compress", "convert"] as const) : []),
    "strip",
    ...(platform.archives ? (["zip", "unzip"] as const) : []),
  ];

  return {
    available: async () => available,
    async run(tool, inputs, { password } = {}) {
      if (!available.includes(tool)) throw new Failure("unsupported-format");
      if (inputs.length === 0) throw new Failure("nothing-to-send");
      return withRun((run) => run.run(tool, inputs, password || undefined));
    },
    async keep(file) {
      const { saved } = await withRun((run) => run.keep(file));
      return saved[0] ?? file.name;
    },
  };
}
