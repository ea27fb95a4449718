import type { PropsWithChildren, ReactNode } from 'react';
import { SectionBlock } from '../../ui/layout/section-block';
import { SPACING } from '../../ui/theme';

/** A ruled row that stacks its children. */
export function SheetRow({ children }: PropsWithChildren): ReactNode {
  return <SectionBlock gap={SPACING.xs}>{children}</SectionBlock>;
}
