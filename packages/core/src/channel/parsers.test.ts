import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Failure } from "../failure";
import { parseAddress } from "../nearby/address";
import { readSighting } from "../nearby/announcement";
import { concatBytes, toUtf8 } from "../util/bytes";
import { FrameReader, framed } from "./frames";
import { decodeRecord, encodeEnvelope, encodeRecord } from "./records";

const check = (arbitrary, property) =>
  fc.assert(fc.property(arbitrary, property), { seed: 1, numRuns: 2000 });

function acceptsOrRefuses(parse) {
  try {
    parse();
  } catch (error) {
    expect(error).toBeInstanceOf(Failure);
  }
}

test("frames come out whole however the stream is split", () => {
  const frames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 40 }));
  check(fc.tuple(frames, fc.integer({ min: 1, max: 60 })), ([sent, step]) => {
    const stream = concatBytes(sent.flatMap((frame) => framed([frame])));
    const received = [];
    const reader = new FrameReader((frame) => received.push(frame.slice()));
    for (let at = 0; at < stream.length; at += step) reader.push(stream.subarray(at, at + step));
    expect(received).toEqual(sent);
  });
});

test("a frame that claims to be huge is refused at its header", () => {
  const reader = new FrameReader(() => {});
  expect(() => reader.push(Uint8Array.of(0x7f, 0, 0, 0, 0x80, 255, 255, 255))).toThrow(
    "bad-record",
  );
});

test("any flipped bit in a length is refused", () => {
  for (let bit = 0; bit < 64; bit++) {
    const [header] = framed([new Uint8Array(100)]);
    header[bit >> 3] ^= 1 << (bit % 8);
    expect(() => new FrameReader(() => {}).push(header)).toThrow("damaged length");
  }
});

test("records carry their messages and bytes unchanged", () => {
  const envelope = fc.record(
    {
      lane: fc.nat(),
      type: fc.string(),
      body: fc.string({ unit: "binary" }),
      bytes: fc.uint8Array(),
    },
    { noNullPrototype: true },
  );
  check(fc.array(envelope), (sent) => {
    const parts = encodeRecord(
      sent.map(encodeEnvelope),
      sent.map(({ bytes }) => bytes),
    );
    expect(decodeRecord(concatBytes(parts))).toEqual(sent);
  });
});

test("a malformed record is refused with a failure", () => {
  const nearMiss = fc.array(fc.array(fc.oneof(fc.integer(), fc.string(), fc.jsonValue())));
  const asRecord = fc
    .tuple(fc.oneof(nearMiss, fc.jsonValue()), fc.uint8Array())
    .map(([json, tail]) => {
      const text = toUtf8(JSON.stringify(json));
      return concatBytes([Uint8Array.of(0, 0, text.length >> 8, text.length), text, tail]);
    });
  check(fc.oneof(fc.uint8Array(), asRecord), (bytes) =>
    acceptsOrRefuses(() => decodeRecord(bytes)),
  );
});

test("a malformed announcement is ignored", () => {
  const id = fc.oneof(fc.uuid(), fc.anything());
  const txt = fc.oneof(
    fc.record({ id, name: fc.oneof(fc.base64String(), fc.anything()) }),
    fc.anything(),
  );
  const hosts = fc.oneof(fc.array(fc.string(), { maxLength: 50 }), fc.anything());
  check(fc.record({ hosts, port: fc.oneof(fc.nat(70_000), fc.anything()), txt }), (sighting) => {
    const hint = readSighting(sighting);
    if (!hint) return;
    expect(hint.name).not.toMatch(/\p{Cc}|^$/u);
    expect(hint.addresses.length).toBeLessThanOrEqual(4);
  });
});

test.each([
  ["192.168.1.20", "192.168.1.20", 47800],
  [" 192.168.001.020:5000/ \n", "192.168.1.20", 5000],
  ["192,168,1,20 : 5000", "192.168.1.20", 5000],
  ["１９２。１６８。１。２０：５０００", "192.168.1.20", 5000],
  ["\u200ehttp://Kitchen-Laptop.local:81", "kitchen-laptop.local", 81],
  ["[fe80::1]:9", "fe80::1", 9],
  [`dfs://10.0.0.2:7#${"ab".repeat(16)}`, "10.0.0.2", 7],
])("the address %j is understood", (typed, host, port) => {
  expect(parseAddress(typed)).toMatchObject({ host, port });
});

test.each(["", "192.168.1", "300.1.1.1", "1.2.3.4:0", "1.2.3.4:70000", "two words", "a/b"])(
  "%j is no address",
  (typed) => expect(() => parseAddress(typed)).toThrow("bad-address"),
);

test("any text is an address or a clear refusal", () => {
  check(fc.oneof(fc.string({ unit: "binary" }), fc.webUrl()), (typed) =>
    acceptsOrRefuses(() => parseAddress(typed)),
  );
});
