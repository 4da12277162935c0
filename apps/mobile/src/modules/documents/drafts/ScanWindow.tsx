import { turnedSize } from '@tandem/core/documents';
import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { PdfSheet } from '../pictures/PdfSheet';
import { PhotoWindow } from '../pictures/PhotoWindow';
import { type DraftScan, isPdf } from './draft';
import { pictureOf } from './pictures';

type Props = Omit<ComponentProps<typeof PhotoWindow>, 'source' | 'shape'> & { scan: DraftScan };

/** A window on a draft's photo, or on the page of its PDF that was read. */
export function ScanWindow({ scan, ...window }: Props) {
  const { reading } = scan;
  const { data } = useQuery({
    queryKey: ['draft-picture', scan.name],
    queryFn: () => pictureOf(scan),
    // A PDF that has not been read has not been allowed to leave the device yet.
    enabled: !isPdf(scan) || reading !== null,
    staleTime: Infinity,
  });
  if (!isPdf(scan)) return <PhotoWindow source={data} shape={scan} {...window} />;
  if (!data || !reading) return <PdfSheet caption={scan.fileName} />;
  const shape = turnedSize(reading.size, reading.rotation);
  return <PhotoWindow source={data} shape={shape} {...window} />;
}
