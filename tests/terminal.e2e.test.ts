import { describe, expect } from "vitest";
import { COMMAND } from "./support/device.ts";
import { hashTree, MIB } from "./support/files.ts";
import { canMakeNetworks, findProgram } from "./support/machine.ts";
import { makeVideo, onLan, status } from "./support/outcomes.ts";
import { test } from "./support/test.ts";

/** Runs the command on a pseudo-terminal, so that what is written to it counts as typed. */
function atTerminal(lab, host, { data, name }, args, redirection = "") {
  const words = [...COMMAND, "--data", data, "--name", name, ...args];
  const line = `stty cols 100 rows 30; exec ${words.map((word) => `'${word}'`).join(" ")} ${redirection}`;
  const script = ["script", "--quiet", "--return", "--command", line, "/dev/null"];
  return lab.spawn(script, { host, env: { NO_COLOR: "1", SHELL: "/bin/sh" } });
}

describe
  .skipIf(!canMakeNetworks || !findProgram("script") || !findProgram("ps"))
  .concurrent("at a terminal", () => {
    test("a y that was typed before the code appeared confirms nothing", async ({ lab }) => {
      const host = lab.network().addHost();
      const receiver = lab.device("Kitchen laptop", { host });
      const receiving = atTerminal(lab, host, receiver, [
        "receive",
        "--yes",
        "--once",
        "--out",
        receiver.inbox,
      ]);
      await receiving.printed(/Receiving as/);
      receiving.answer("y");

      const sending = lab
        .device("Hall computer", { host })
        .send(host.address, ["--text", "Hello"], { input: "y\n" });
      await receiving.printed(/same code\?/);
      receiving.answer("n");

      expect([await sending.exited, await receiving.exited]).toEqual([3, 3]);
    });

    test("the QR code sets its own colours, also with standard error sent elsewhere", async ({
      lab,
    }) => {
      const host = lab.network().addHost();
      const device = lab.device("Kitchen laptop", { host });
      const sharing = atTerminal(
        lab,
        host,
        device,
        ["share", "--out", device.inbox],
        "2>/dev/null",
      );
      await sharing.printed(/▀{40}/);
      expect(sharing.stdout).toContain("\x1b[97;40m████");
    });

    test("the whole QR code stays on a terminal of 24 lines", async ({ lab }) => {
      const host = lab.network().addHost();
      const device = lab.device("Kitchen laptop", { host });
      const sharing = atTerminal(lab, host, device, [
        "share",
        "--text",
        "Hello",
        "--out",
        device.inbox,
      ]);
      for (const line of [/You shared/, /remove a drop/, /into a browser/])
        await sharing.printed(line);
      const lines = sharing.stdout.split("\n");
      expect(lines.length - lines.findIndex((line) => line.includes("█"))).toBeLessThanOrEqual(24);
    });

    test("keys pause, resume and cancel both sides", async ({ lab }) => {
      const { from, sender, receiver } = await onLan(lab, 10);
      const receiving = await receiver.receive(["--yes", "--once"]);
      const video = await makeVideo(lab, 100 * MIB);
      const sending = atTerminal(lab, from, sender, ["send", video, "--to", receiving.address]);
      await sending.printed(/of 105 MB .*p pause/s);

      sending.type("p");
      await receiving.next(status("paused"));
      sending.type("r");
      await receiving.next(status("active"));
      await receiving.next(status("active"));
      sending.type("c");
      await sending.printed(/Press c again/);
      sending.type("c");

      expect([await sending.exited, await receiving.exited]).toEqual([1, 1]);
      expect(receiving.statuses.at(-1)).toBe("cancelled");
      expect(await hashTree(receiver.inbox)).toEqual({});
    });
  });
