import { v4 } from 'uuid';

// Browsers withhold `crypto.randomUUID` at a plain-http address, and expo-crypto then throws.
export function newId(): string {
  return v4();
}
