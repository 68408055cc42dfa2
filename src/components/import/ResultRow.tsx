import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { RADIUS, SPACING } from '@/constants/theme';
import type { PhotoDating } from '@/hooks/import/usePhotoDating';
import { createStylesHook } from '@/hooks/useTheme';
import { formatDate } from '@/lib/dates/formatDate';
import type { ImportResult, StoredResult } from '@/lib/import/importJob';

import { ResultThumbnail, SelectableThumbnail } from './ResultThumbnail';

function describeResult(result: ImportResult): string {
  switch (result.status) {
    case 'failed':
      return result.reason;
    case 'undated':
      return `On ${formatDate(result.date, 'short')} for now`;
    case 'redated':
      return `Now on ${formatDate(result.date, 'short')}`;
    case 'duplicate':
      return `In your entry for ${formatDate(result.date, 'short')}`;
    default:
      return `Taken ${formatDate(result.date, 'shortWithYear')}`;
  }
}

interface ResultRowProps {
  result: ImportResult;
  isLastInSection: boolean;
  thumbnail?: ReactNode;
  action?: ReactNode;
}

export function ResultRow({ result, isLastInSection, thumbnail, action }: ResultRowProps) {
  const styles = useStyles();
  return (
    <Row wrap gap="md" style={[styles.row, isLastInSection && styles.lastRow]}>
      {thumbnail ?? <ResultThumbnail result={result} />}
      <Column style={styles.text}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {result.name}
        </AppText>
        <AppText variant="caption" color={result.status === 'redated' ? 'teal' : 'textMuted'}>
          {describeResult(result)}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}

interface UndatedResultRowProps {
  result: StoredResult;
  isLastInSection: boolean;
  dating: PhotoDating;
}

export function UndatedResultRow({ result, isLastInSection, dating }: UndatedResultRowProps) {
  const label = result.status === 'undated' ? 'Set date' : 'Change';
  return (
    <ResultRow
      result={result}
      isLastInSection={isLastInSection}
      thumbnail={
        <SelectableThumbnail
          result={result}
          isSelected={dating.selectedIndexes.includes(result.index)}
          onChange={(isSelected) => dating.setSelected(result.index, isSelected)}
        />
      }
      action={
        <ActionButton
          label={label}
          accessibilityLabel={`${label}: ${result.name}`}
          variant={result.status === 'undated' ? 'tonal' : 'text'}
          size="small"
          disabled={dating.isMoving}
          onPress={() => dating.openCalendar([result])}
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  lastRow: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  // With large text, the action wraps once the text would be narrower than `flexBasis`.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
}));
