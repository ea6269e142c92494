import * as v from "valibot";
import { CountSchema, FailureCodeSchema, HashSchema, IdSchema, message } from "../channel/message";
import { ENDINGS } from "../transfer/status";

const ending = { status: v.picklist(ENDINGS), code: v.nullable(FailureCodeSchema) };
const pause = { paused: v.boolean(), turn: CountSchema };

/**
 * The caller's first message. A sender comes to `send` or to deliver an `ending`; a receiver
 * calls only to ask for a `retry`.
 */
export const Intent = message("intent", {
  wish: v.picklist(["send", "retry"]),
  offerId: IdSchema,
  attempt: CountSchema,
  ending: v.nullable(v.object(ending)),
});

/** Sender, once both sides trust each other. `replaces` names a send that this one supersedes. */
export const Offer = message("offer", {
  digest: HashSchema,
  count: CountSchema,
  replaces: v.array(IdSchema),
  pause: v.object(pause),
});

/** Receiver: it does not have this offer's list yet. */
export const ListWanted = message("list-wanted", {});

/** Receiver: the items go over this lane. */
export const Accepted = message("accepted", { lane: CountSchema, pause: v.object(pause) });

export const Pause = message("pause", pause);

/** Either side. The receiver answers the sender's with its own, which is final. */
export const Ended = message("ended", ending);
