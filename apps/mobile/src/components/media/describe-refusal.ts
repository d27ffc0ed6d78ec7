import { isolate } from '../wording';

export const describeRefusal = ({ name, message }: { name: string; message: string }) =>
  `${isolate(name)}: ${message}`;
