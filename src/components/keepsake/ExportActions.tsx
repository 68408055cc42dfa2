import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import type { useKeepsakeExport } from '@/hooks/keepsake/useKeepsakeExport';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type ExportActionsProps = Omit<ReturnType<typeof useKeepsakeExport>, 'captureRequest'>;

export function ExportActions({ saveAction, shareAction, failure }: ExportActionsProps) {
  const isRunning = saveAction.isRunning || shareAction.isRunning;
  useAnnouncement(isRunning ? 'Making your picture' : undefined);

  return (
    <>
      {failure?.type === 'denied' && (
        <PermissionNotice message="Plumlet isn’t allowed to add to your photos. You can still use Share." />
      )}
      {failure?.type === 'failed' && <Notice tone="error" message={failure.message} />}
      <Row gap="sm" wrap>
        <ActionButton
          label="Save"
          icon="download"
          variant="tonal"
          isLoading={saveAction.isRunning}
          disabled={isRunning}
          onPress={saveAction.run}
          style={styles.button}
        />
        <ActionButton
          label="Share"
          icon="share"
          isLoading={shareAction.isRunning}
          disabled={isRunning}
          onPress={shareAction.run}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
