import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING, type Tone } from '@/constants/theme';
import { useSetting } from '@/hooks/settings/useSetting';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

const UNIT_DESCRIPTIONS = {
  imperial: 'Inches, ounces and pounds',
  metric: 'Centimeters and grams',
};

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

type ChoiceRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
  tone: Tone;
  description?: string;
};

function ChoiceRow<Value>({ icon, tone, description, ...controlProps }: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <ListRow icon={icon} tone={tone} title={controlProps.label} description={description} />
      <SegmentedControl {...controlProps} />
    </View>
  );
}

export function DisplayGroup() {
  const [units, setUnits] = useSetting('units');
  const [appearance, setAppearance] = useSetting('appearance');

  return (
    <ListGroup title="Display">
      <ChoiceRow
        icon="sliders"
        tone="teal"
        label="Units"
        description={UNIT_DESCRIPTIONS[units]}
        options={UNIT_OPTIONS}
        value={units}
        onChange={setUnits}
      />
      <ChoiceRow
        icon="moon"
        tone="amber"
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
});
