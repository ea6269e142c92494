import * as v from "valibot";
import {
  CountSchema,
  FailureCodeSchema,
  HashSchema,
  message,
  TimeSchema,
} from "../channel/message";

/** The credit that an item takes until it is settled, so that tiny files are bounded too. */
export const ITEM_COST = 4096;

/** Receiver: send these. A partial one gives its offset, and the size and date it belongs to. */
export const Want = message("want", {
  whole: v.array(CountSchema),
  partial: v.array(v.tuple([CountSchema, CountSchema, CountSchema, TimeSchema])),
});

/** Receiver: how things stand, and the total cost that the sender may have spent on this lane. */
export const Report = message("report", {
  credit: CountSchema,
  staged: v.array(v.tuple([CountSchema, CountSchema])),
  done: v.array(CountSchema),
  failed: v.array(v.tuple([CountSchema, FailureCodeSchema])),
});

/** Sender: at most one chunk. An item's first carries its size and date as they are now. */
export const Data = message("data", {
  index: CountSchema,
  at: CountSchema,
  size: v.optional(CountSchema),
  modifiedAt: v.optional(TimeSchema),
});

/** Sender: the SHA-256 of a whole item. Data of later items may come before it. */
export const Sum = message("sum", { index: CountSchema, sha256: HashSchema });

/** Sender: this item cannot be read to its end. */
export const Skip = message("skip", { index: CountSchema, code: FailureCodeSchema });
