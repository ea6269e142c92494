import { base64 } from "@scure/base";
import pLimit from "p-limit";
import { Failure } from "../failure";
import type { Platform } from "../ports/platform";
import { concatBytes, NO_BYTES, sameBytes, toUtf8 } from "../util/bytes";
import type { VaultStatus } from "./api";
import { isValidPasscode } from "./passcode";
import { readPasscodeCopy, writePasscodeCopy } from "./passcode-copy";
import { vaultLock } from "./schema";

const ENTRIES_BEFORE_WAIT = 5;
const WAIT_MS = 30_000;
const SALT_BYTES = 16;
/** OWASP's choice for 16 MiB of memory, which any phone can spare. */
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };

/** Decides whether the Private Folder is open. Each run starts locked. */
export class VaultLock {
  isOpen = false;
  /** Counts locks, so that one during a slow check is not undone by its result. */
  private locks = 0;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly platform: Platform,
    private readonly onChange: (status: VaultStatus) => void,
  ) {}

  status(): VaultStatus {
    const stored = this.stored();
    return {
      hasPasscode: stored !== undefined,
      biometricsEnabled: stored?.biometricsEnabled ?? false,
      isOpen: this.isOpen,
      retryAt: this.retryAt(),
    };
  }

  setPasscode(passcode: string, current = ""): Promise<void> {
    return this.change(async () => {
      if (!isValidPasscode(passcode)) throw new Failure("wrong-passcode");
      if (this.stored()) await this.check(current);
      const salt = this.platform.crypto.randomBytes(SALT_BYTES);
      const secret = concatBytes([salt, await this.hash(passcode, salt)]);
      if (this.stored()) await writePasscodeCopy(this.platform, secret);
      this.store(secret);
    });
  }

  /** Call it before a file moves in. Rejects with `locked` if no passcode is set. */
  keepCopy(): Promise<void> {
    return this.inTurn(() => {
      const stored = this.stored();
      if (!stored) throw new Failure("locked");
      const parts = [stored.salt, stored.passcodeHash].map((part) => base64.decode(part));
      return writePasscodeCopy(this.platform, concatBytes(parts));
    });
  }

  /**
   * Gives private files that outlived their database their passcode back. If its copy is gone too,
   * nothing opens them, since anyone could otherwise set a new one.
   */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      if (this.stored()) return;
      this.store((await readPasscodeCopy(this.platform)) ?? NO_BYTES);
      // The count of wrong entries was lost as well.
      this.update({ retryAt: this.platform.clock.now() + WAIT_MS });
    });
  }

  setBiometrics(on: boolean, passcode = ""): Promise<void> {
    return this.change(async () => {
      if (on && this.platform.kind !== "phone") throw new Failure("locked");
      if (on) await this.check(passcode);
      this.update({ biometricsEnabled: on });
    });
  }

  unlock(passcode: string): Promise<void> {
    const locks = this.locks;
    return this.change(async () => {
      await this.check(passcode);
      if (locks === this.locks) this.isOpen = true;
    });
  }

  unlockWithBiometrics(): void {
    if (!this.stored()?.biometricsEnabled) throw new Failure("locked");
    this.isOpen = true;
    this.onChange(this.status());
  }

  lock(): void {
    this.locks++;
    this.isOpen = false;
    this.onChange(this.status());
  }

  private change(work: () => Promise<void>): Promise<void> {
    return this.inTurn(work).finally(() => this.onChange(this.status()));
  }

  private async check(passcode: string): Promise<void> {
    const stored = this.stored();
    if (!stored) throw new Failure("locked");
    if (this.retryAt() !== null) throw new Failure("too-many-attempts");

    // Counted before the slow hash, so that killing the app gains no extra guess.
    const wrongEntries = (stored.wrongEntries + 1) % ENTRIES_BEFORE_WAIT;
    const wait = () => (wrongEntries === 0 ? this.platform.clock.now() + WAIT_MS : null);
    this.update({ wrongEntries, retryAt: wait() });
    const hash = await this.hash(passcode, base64.decode(stored.salt));
    if (!sameBytes(hash, base64.decode(stored.passcodeHash))) {
      this.update({ retryAt: wait() });
      throw new Failure("wrong-passcode");
    }
    this.update({ wrongEntries: 0, retryAt: null });
  }

  private retryAt(): number | null {
    const now = this.platform.clock.now();
    const retryAt = this.stored()?.retryAt ?? 0;
    if (retryAt <= now + WAIT_MS) return retryAt > now ? retryAt : null;
    // The clock was set back. The wait must still end.
    this.update({ retryAt: now + WAIT_MS });
    return now + WAIT_MS;
  }

  private hash(passcode: string, salt: Uint8Array): Promise<Uint8Array> {
    return this.platform.crypto.scrypt(toUtf8(passcode), salt, SCRYPT_COST);
  }

  private store(saltAndHash: Uint8Array): void {
    const secret = {
      salt: base64.encode(saltAndHash.subarray(0, SALT_BYTES)),
      passcodeHash: base64.encode(saltAndHash.subarray(SALT_BYTES)),
    };
    this.platform.database
      .insert(vaultLock)
      .values({ id: 1, ...secret })
      .onConflictDoUpdate({ target: vaultLock.id, set: secret })
      .run();
  }

  private stored() {
    return this.platform.database.select().from(vaultLock).get();
  }

  private update(values: Partial<typeof vaultLock.$inferInsert>): void {
    this.platform.database.update(vaultLock).set(values).run();
  }
}
