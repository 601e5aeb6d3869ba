import { resolve } from 'node:path';

/** The command line for a Go program. It runs in server/, so a relative path is resolved first. */
export const serverArguments = process.argv
  .slice(2)
  .map((value, index, values) => (values[index - 1] === '-places-file' ? resolve(value) : value));
