import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
