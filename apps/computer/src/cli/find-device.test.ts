import { expect, test } from "vitest";
import { asAddress, matchDevices } from "./find-device";

test.each([
  [" 192.168.001.020 ", "192.168.1.20:47800"],
  ["http://192.168.1.20:47800/", "192.168.1.20:47800"],
  ["192.168.1.20 : 47800", "192.168.1.20:47800"],
  ["laptop.local:47800", "laptop.local:47800"],
  ["Kitchen laptop", null],
  ["Room 2: left", null],
])("%j is the address %j", (typed, address) => expect(asAddress(typed)).toBe(address));

const devices = [
  { id: "aaaaaaaa-1", name: "Café’s phone", trusted: false, address: "10.0.0.1:47800" },
  { id: "bbbbbbbb-1", name: "Laptop", trusted: false, address: "10.0.0.2:47800" },
  { id: "cccccccc-1", name: "laptop", trusted: true, address: null },
  { id: "dddddddd-1", name: "cccccccc", trusted: false, address: null },
];

test.each([
  ["  CAFE'S  phone", ["aaaaaaaa-1"]],
  ["Laptop", ["cccccccc-1"]],
  ["laptop.local", ["cccccccc-1"]],
  ["bbbbbbbb", ["bbbbbbbb-1"]],
  ["cccccccc", ["cccccccc-1"]],
  ["10.0.0.2:47800", ["bbbbbbbb-1"]],
  ["Lap", []],
])("%j means %j", (typed, ids) => {
  expect(matchDevices(devices, typed).map((device) => device.id)).toEqual(ids);
});
