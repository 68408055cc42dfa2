import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function ListRow({ icon, tone, title, description, trailing }: ListRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="label">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </Column>
      {trailing}
    </View>
  );
}

export function LinkRow({ onPress, ...props }: ListRowProps & { onPress(): void }) {
  return (
    <Touchable aria-label={props.title} accessibilityHint={props.description} onPress={onPress}>
      <ListRow trailing={<Icon name="chevron-right" color="textMuted" />} {...props} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...props
}: ListRowProps & { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={props.title}
      accessibilityHint={props.description}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...props} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
