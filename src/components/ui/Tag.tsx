import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';

export function Tag({ label, tone = 'teal' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[`${tone}Container`] }]}>
      <AppText variant="smallLabel" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 1, borderRadius: RADIUS.pill },
});
