import type { PropsWithChildren, ReactNode } from 'react';
import { useReadingPosition } from '@/hooks/useReadingPosition';
import { ScrollBody } from '../common/Screen';
import { Disclaimer } from './Disclaimer';

/** The scrolling text of an entry. It keeps the reading position and ends with the disclaimer. */
export function ReadingBody({
  contentId,
  children,
}: PropsWithChildren<{ contentId: string }>): ReactNode {
  const positionProps = useReadingPosition(contentId);
  return (
    <ScrollBody testID="reading-body" columnClassName="max-w-reading px-5" {...positionProps}>
      {children}
      <Disclaimer />
    </ScrollBody>
  );
}
