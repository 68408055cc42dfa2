import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { SummarySection } from '@/lib/import/importSummary';

type SectionDetails = ComponentProps<typeof CardHeading> & { description?: string };

const SECTION_DETAILS: Record<SummarySection, SectionDetails> = {
  failed: { icon: 'alert-circle', tone: 'error', title: 'Couldn’t be loaded' },
  undated: {
    icon: 'calendar',
    tone: 'amber',
    title: 'No date found',
    description: 'Set each photo’s date, or select a few to date them together.',
  },
  outOfRange: { icon: 'clock', tone: 'terracotta', title: 'Outside this pregnancy' },
  duplicate: { icon: 'check', tone: 'teal', title: 'Already in your journal' },
};

interface SummarySectionHeaderProps {
  section: SummarySection;
  resultCount: number;
  /** An action for the whole section. */
  children?: ReactNode;
}

/** The top of a card that the section's `ResultRow` items continue. */
export function SummarySectionHeader({
  section,
  resultCount,
  children,
}: SummarySectionHeaderProps) {
  const styles = useStyles();
  const { description, ...heading } = SECTION_DETAILS[section];
  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="sm">
        <Column fill>
          <CardHeading {...heading} />
        </Column>
        <Tag label={String(resultCount)} tone={heading.tone} />
      </Row>
      {description !== undefined && (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    marginTop: SPACING.lg,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
