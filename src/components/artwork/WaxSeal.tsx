import { Motif } from './Motif';

export function WaxSeal({ size }: { size: number }) {
  return <Motif name="seal" width={size} height={size} />;
}
