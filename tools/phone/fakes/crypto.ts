import { randomUUID } from 'node:crypto';
import type { Fake } from './fake';

export const crypto: Fake = () => ({ randomUUID });
