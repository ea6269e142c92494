export { EventEmitter as default } from "node:events";
