import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

export function SectionBanner({
  title,
  onMakeKeepsake,
}: {
  title: string;
  onMakeKeepsake?(): void;
}) {
  const styles = useStyles();
  return (
    <Row justify="space-between" wrap style={styles.banner}>
      <AppText role="heading" variant="heading" color="amber">
        {title}
      </AppText>
      {onMakeKeepsake && (
        <Touchable
          aria-label={`Make a keepsake of the ${title.toLowerCase()}`}
          onPress={onMakeKeepsake}
          style={styles.button}
        >
          <AppText variant="smallLabel" color="amber">
            Make a keepsake
          </AppText>
          <Icon name="chevron-right" size={16} color="amber" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    alignContent: 'center',
    marginHorizontal: SCREEN_GUTTER,
    marginVertical: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.amberContainer,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
  },
}));
