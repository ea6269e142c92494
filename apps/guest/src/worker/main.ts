import { expose } from "comlink";
import { cipherJobs } from "./cipher-jobs";
import { hashJobs } from "./hash-jobs";
import { journalJobs } from "./journal-jobs";
import { postJobs } from "./post-jobs";

const jobs = { ...cipherJobs, ...hashJobs, ...journalJobs, ...postJobs };

export type WorkerJobs = typeof jobs;

expose(jobs);
