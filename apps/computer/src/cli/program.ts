import type { RoomMode } from "@dfs/core/hosting/feed";
import { Argument, Command } from "commander";
import { VERSION } from "../platform/installation";
import type { ExitCode } from "./exit";
import {
  outOption,
  parseBind,
  parseFolder,
  parseName,
  parseNumber,
  parsePort,
  portOption,
} from "./options";
import type { Shell } from "./shell";

/** Runs the command that was chosen. Each imports its code only then, to keep start-up short. */
export type Run = (command: Command, action: (shell: Shell) => Promise<ExitCode>) => Promise<void>;

const DEVICE = "its name, id or HOST:PORT";

const MORE_HELP = `
Examples:
  dfs                                     open the window
  dfs receive                             wait for files on this computer
  dfs send Holiday --to "Kitchen laptop"  send a folder; run it again to resume
  dfs share report.pdf                    show a QR code for any browser

Exit codes: 0 completed, 1 failed, 2 wrong usage, 3 declined, 4 unreachable.`;

export function createProgram(run: Run): Command {
  const program = new Command("dfs")
    .description("Send files, folders and text straight to another device on your network.")
    .option("--data <dir>", "where this device's identity and history are kept", parseFolder)
    .option("--name <name>", "the name that others see, for this run", parseName)
    .option("--bind <address>", "listen and announce on this address only", parseBind)
    .option("--json", "print one JSON object a line; all else goes to standard error")
    .option("--repair", "set a damaged database aside, and list the received files again")
    .version(VERSION, "--version", "print the version")
    .helpOption("-h, --help", "show this help")
    .helpCommand("help [command]", "show what a command takes")
    .configureHelp({ showGlobalOptions: true })
    .addHelpText("after", MORE_HELP)
    .showHelpAfterError('Run "dfs --help" or "dfs COMMAND --help" to see what it takes.')
    .exitOverride();

  addTransferCommands(program.commandsGroup("Sending and receiving:"), run);
  addRoomCommands(program.commandsGroup("Browsers and rooms:"), run);
  addDeviceCommands(program.commandsGroup("Devices:"), run);
  return program;
}

function addTransferCommands(program: Command, run: Run): void {
  program
    .command("window")
    .summary("open the app in your browser (what plain dfs does)")
    .description("Open the app in your browser, and receive until Ctrl-C.")
    .addOption(outOption())
    .addOption(portOption())
    .option("--window-port <n>", "serve the window on this local port", parsePort)
    .option("--no-open", "only print the window's address")
    .action((options, command) =>
      run(command, async (shell) => (await import("./commands/window")).showWindow(shell, options)),
    );

  program
    .command("send")
    .summary("send files, folders or text to a device")
    .description(
      "Send files, folders or text. Folder a/b lands as b. Run again after an interruption, it resumes. At a terminal, p pauses, r resumes and c twice cancels.",
    )
    .argument("[path...]", "files and folders")
    .requiredOption("-t, --to <device>", `the receiver: ${DEVICE}`, parseName)
    .option("--text <text>", "send this text; - reads it from standard input")
    .option("--strip", "remove location and camera data from copies of photos and videos")
    .option("--keep-uncleaned", "with --strip, also send what could not be cleaned")
    .action((paths, options, command) =>
      run(command, async (shell) => (await import("./commands/send")).send(shell, paths, options)),
    );

  program
    .command("receive")
    .summary("wait for files from other devices")
    .description(
      "Show up on other devices and receive, until Ctrl-C. Answer questions with y or n.",
    )
    .addOption(outOption())
    .addOption(portOption())
    .option("-y, --yes", "accept offers from trusted devices; a new device's code still asks")
    .option("--once", "exit when one transfer has ended")
    .action((options, command) =>
      run(command, async (shell) => (await import("./commands/receive")).receive(shell, options)),
    );

  program
    .command("history")
    .description("list transfers, newest first")
    .argument("[id]", "list the items of this transfer")
    .option("-n, --limit <n>", "only the newest", parseNumber(1, 1_000_000, "a count"))
    .option("--clear", "forget ended transfers; received files stay")
    .action((id, options, command) =>
      run(command, async (shell) =>
        (await import("./commands/history")).history(shell, id, options),
      ),
    );

  program
    .command("cancel")
    .description("give up an interrupted transfer, and free its unfinished files")
    .argument("<id>", "as in dfs history", parseName)
    .action((id, _, command) =>
      run(command, async (shell) => (await import("./commands/history")).cancel(shell, id)),
    );
}

function addRoomCommands(program: Command, run: Run): void {
  const withDropOptions = (command: Command) =>
    command
      .argument("[path...]", "files and folders to share")
      .addOption(outOption())
      .option("--text <text>", "share this text; - reads it from standard input")
      .option("--strip", "remove location and camera data from copies of photos and videos")
      .option("--keep-uncleaned", "with --strip, also share what could not be cleaned");
  const addHost = (command: Command, mode: RoomMode) =>
    withDropOptions(command)
      .addOption(portOption())
      .action((paths, options) =>
        run(command, async (shell) =>
          (await import("./commands/host-room")).hostRoom(shell, mode, paths, options),
        ),
      );

  const share = program
    .command("share")
    .summary("show a QR code: any browser downloads and uploads")
    .description(
      "Show a QR code and a link. Any browser on this network can download the paths and upload files, until Ctrl-C or 15 minutes without use.",
    );
  addHost(share, "qr");

  const room = program.command("room").description("host or join a group room");
  const host = room
    .command("host")
    .summary("open a room where everyone sees what anyone drops")
    .description("Open a room and drop the paths. Ctrl-C closes it for everyone.");
  addHost(host, "room");

  const join = room
    .command("join")
    .summary("join a room and save everything in it")
    .description("Join a room, drop the paths, and save all that others drop until it closes.")
    .argument("<link>", "the room's link or HOST:PORT; - reads it from standard input");
  withDropOptions(join).action((link, paths, options) =>
    run(join, async (shell) =>
      (await import("./commands/join-room")).joinRoom(shell, link, paths, options),
    ),
  );
}

function addDeviceCommands(program: Command, run: Run): void {
  const pairing = () => import("./commands/pairing");

  program
    .command("devices")
    .description("list nearby and trusted devices")
    .option("--wait <seconds>", "how long to search", parseNumber(0, 3600, "seconds"), 2)
    .action((options, command) =>
      run(command, async (shell) =>
        (await import("./commands/devices")).listDevices(shell, options),
      ),
    );

  program
    .command("pair")
    .description("pair one of your own devices; its owner must agree")
    .argument("<device>", DEVICE, parseName)
    .action((device, _, command) =>
      run(command, async (shell) => (await pairing()).pair(shell, device)),
    );

  program
    .command("one-tap")
    .description("accept a paired device's offers without asking, or not")
    .argument("<device>", DEVICE, parseName)
    .addArgument(new Argument("<state>").choices(["on", "off"]))
    .action((device, state, _, command) =>
      run(command, async (shell) => (await pairing()).setOneTap(shell, device, state === "on")),
    );

  program
    .command("unpair")
    .description("forget a trusted or paired device")
    .argument("<device>", DEVICE, parseName)
    .action((device, _, command) =>
      run(command, async (shell) => (await pairing()).unpair(shell, device)),
    );

  program
    .command("rename")
    .description("give a trusted device another name here")
    .argument("<device>", DEVICE, parseName)
    .argument("<name>", 'its new name; "" goes back to its own')
    .action((device, name, _, command) =>
      run(command, async (shell) => (await pairing()).rename(shell, device, name)),
    );

  program
    .command("name")
    .description("print this device's name, or change it for good")
    .argument("[name]", "the new name", parseName)
    .action((name, _, command) =>
      run(command, async (shell) => (await pairing()).nameSelf(shell, name)),
    );
}
