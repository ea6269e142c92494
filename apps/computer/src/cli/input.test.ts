import { PassThrough } from "node:stream";
import { expect, test } from "vitest";
import { createPipedInput } from "./input";
import { Output } from "./output";

function piped() {
  const stdin = new PassThrough();
  const output = new Output(new PassThrough(), new PassThrough(), false);
  return { stdin, input: createPipedInput(stdin, output) };
}

test("a withdrawn question uses up no line", async () => {
  const { stdin, input } = piped();
  const withdrawal = new AbortController();
  const first = input.readLine("", withdrawal.signal);
  withdrawal.abort();
  expect(await first).toBeNull();

  stdin.end("n\ny\n");

  expect([await input.readLine(""), await input.readLine(""), await input.readLine("")]).toEqual([
    "n",
    "y",
    null,
  ]);
});

test("nothing is read before a question", () => {
  expect(piped().stdin.readableFlowing).toBeNull();
});
