import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { StoreResultNotice } from '@/components/paywall/StoreResultNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/theme';
import { useProPurchase } from '@/hooks/billing/useProPurchase';

import { SizeThemePicker } from './SizeThemePicker';

export function SizeThemeGroup() {
  const { proUnlocked, result, runningOperation, runOperation } = useProPurchase();

  return (
    <ListGroup title="Size theme">
      <View style={styles.section}>
        <SizeThemePicker />
      </View>
      <Column>
        {proUnlocked ? (
          <ListRow
            icon="star"
            tone="amber"
            title="Plumlet Pro"
            trailing={<Tag label="Unlocked" />}
          />
        ) : (
          <Row wrap gap="xs" style={styles.section}>
            <ActionButton
              label="Get Plumlet Pro"
              icon="star"
              variant="tonal"
              size="small"
              style={styles.button}
              onPress={() => router.navigate('/paywall')}
            />
            <ActionButton
              label="Restore purchase"
              variant="text"
              size="small"
              style={styles.button}
              isLoading={runningOperation === 'restore'}
              onPress={() => runOperation('restore')}
            />
          </Row>
        )}
        {result && (
          <View style={styles.notice}>
            <StoreResultNotice result={result} />
          </View>
        )}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.md },
  button: { flexGrow: 1 },
  notice: { paddingBottom: SPACING.md },
});
